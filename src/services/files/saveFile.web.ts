import type { FileContent } from "../api/apiClient";

/** Browsers read an object URL asynchronously, so it must outlive the click. */
const URL_LIFETIME_MS = 60_000;

/** Saves `content` through the browser's downloads. */
export async function saveFile(content: FileContent, fileName: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([content.bytes], { type: content.contentType }));
  const link = document.createElement("a");
  link.href = url;
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), URL_LIFETIME_MS);
}
