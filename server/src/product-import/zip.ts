// Offsets within the records of the ZIP format (PKWARE APPNOTE 4.3.7, 4.3.12 and 4.3.16).
const END_RECORD = { signature: "PK\x05\x06", entryCount: 10, directoryOffset: 16 };
const DIRECTORY_HEADER = {
  method: 10,
  compressedSize: 20,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localOffset: 42,
  size: 46,
};
const LOCAL_HEADER = { nameLength: 26, extraLength: 28, size: 30 };
const STORED_METHOD = 0;

export type ZipEntry = { name: string; isCompressed: boolean; content: Buffer };

function readEntryContent(archive: Buffer, directoryHeader: Buffer): Buffer {
  const localHeader = archive.subarray(directoryHeader.readUInt32LE(DIRECTORY_HEADER.localOffset));
  const start =
    LOCAL_HEADER.size +
    localHeader.readUInt16LE(LOCAL_HEADER.nameLength) +
    localHeader.readUInt16LE(LOCAL_HEADER.extraLength);
  const size = directoryHeader.readUInt32LE(DIRECTORY_HEADER.compressedSize);
  return localHeader.subarray(start, start + size);
}

/** Lists the entries without decompressing them. Throws when `archive` is malformed. */
export function listZipEntries(archive: Buffer): ZipEntry[] {
  const endOffset = archive.lastIndexOf(END_RECORD.signature);
  if (endOffset === -1) throw new Error("archive has no end of central directory record");
  const entryCount = archive.readUInt16LE(endOffset + END_RECORD.entryCount);
  let header = archive.subarray(archive.readUInt32LE(endOffset + END_RECORD.directoryOffset));

  const entries: ZipEntry[] = [];
  while (entries.length < entryCount) {
    const nameEnd = DIRECTORY_HEADER.size + header.readUInt16LE(DIRECTORY_HEADER.nameLength);
    entries.push({
      name: header.toString("utf8", DIRECTORY_HEADER.size, nameEnd),
      isCompressed: header.readUInt16LE(DIRECTORY_HEADER.method) !== STORED_METHOD,
      content: readEntryContent(archive, header),
    });
    header = header.subarray(
      nameEnd +
        header.readUInt16LE(DIRECTORY_HEADER.extraLength) +
        header.readUInt16LE(DIRECTORY_HEADER.commentLength),
    );
  }
  return entries;
}
