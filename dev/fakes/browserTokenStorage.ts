import type { TokenStorage } from "@/shared/device/DeviceServices";

const TOKEN_KEY = "sessionToken";

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
