import { getDocumentAsync } from "expo-document-picker";

import { readAssetBytes } from "./readAssetBytes";

export interface PickedFile {
  name: string;
  /** In bytes, or 0 when the document provider does not report it. */
  size: number;
  readBytes: () => Promise<Uint8Array<ArrayBuffer>>;
}

/**
 * Opens the system's document picker, and resolves to null when it is cancelled. It sets no MIME
 * type filter, because Android's document providers disagree on the type of a CSV file.
 */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return { name: asset.name, size: asset.size ?? 0, readBytes: () => readAssetBytes(asset) };
}
