import type { TokenStorage } from "@/shared/device/DeviceServices";

export function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
