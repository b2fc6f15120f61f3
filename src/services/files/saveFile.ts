import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileContent } from "../api/apiClient";

/** Writes `content` to the cache and opens the share sheet, where the user saves or sends it. */
export async function saveFile(content: FileContent, fileName: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content.bytes);
  await shareAsync(file.uri, { dialogTitle: fileName, mimeType: content.contentType });
}
