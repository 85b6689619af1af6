import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharing } from "./DeviceServices";

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

export const phoneFileSharing: FileSharing = {
  // The file is kept, because the receiving app can read it after the share sheet has closed.
  async shareJsonFile(fileName, content) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
