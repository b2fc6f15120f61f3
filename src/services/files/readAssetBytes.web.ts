import type { DocumentPickerAsset } from "expo-document-picker";

/** expo-file-system has no web implementation, so the picker provides a DOM `File`. */
export async function readAssetBytes({
  file,
}: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  if (!file) throw new Error("asset.file is undefined");
  return new Uint8Array(await file.arrayBuffer());
}
