import { unzipSync, ZipPassThrough } from 'fflate';
import { ImportError } from './ImportError';
import { assertFileSize } from './limits';

const BATCH_BYTES = 128 * 1024;

// Signatures, lengths and field offsets of the ZIP format's directory records.
const END_RECORD = { signature: 0x06054b50, length: 22, directoryOffset: 16 };
const DIRECTORY_RECORD = {
  length: 46,
  checksum: 16,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};

/** fflate neither verifies nor exposes the stored CRC-32 values, so they are read here, in directory order. */
const listChecksums = (bytes, fileCount) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let endOffset = bytes.length - END_RECORD.length;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) {
    endOffset -= 1;
  }
  const checksums = [];
  let offset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  while (checksums.length < fileCount) {
    checksums.push(view.getInt32(offset + DIRECTORY_RECORD.checksum, true));
    offset +=
      DIRECTORY_RECORD.length +
      view.getUint16(offset + DIRECTORY_RECORD.nameLength, true) +
      view.getUint16(offset + DIRECTORY_RECORD.extraLength, true) +
      view.getUint16(offset + DIRECTORY_RECORD.commentLength, true);
  }
  return checksums;
};

const computeChecksum = content => {
  const stream = new ZipPassThrough('checksum');
  stream.ondata = () => {};
  stream.push(content, true);
  return stream.crc;
};

const readDirectory = bytes => {
  const files = [];
  const recordFile = ({ name, compression, size, originalSize }) => {
    // fflate copies `size` bytes of an uncompressed file, whatever `originalSize` declares.
    files.push({ name, byteCount: compression === 0 ? size : originalSize });
    return false;
  };
  try {
    unzipSync(bytes, { filter: recordFile });
    const checksums = listChecksums(bytes, files.length);
    return files.map((file, index) => ({
      ...file,
      checksum: checksums[index],
    }));
  } catch {
    throw new ImportError('damagedZip');
  }
};

/** Lists a zip's files as `{ name, byteCount, checksum }` without unpacking any. */
export const listZipFiles = bytes => {
  const files = readDirectory(bytes);
  assertFileSize(files.reduce((sum, file) => sum + file.byteCount, 0));
  return files;
};

const groupIntoBatches = files => {
  const batches = [];
  let batchByteCount = Infinity;
  for (const file of files) {
    if (batchByteCount >= BATCH_BYTES) {
      batches.push([]);
      batchByteCount = 0;
    }
    batches[batches.length - 1].push(file);
    batchByteCount += file.byteCount;
  }
  return batches;
};

const unpackBatch = (bytes, files) => {
  const names = new Set(files.map(file => file.name));
  try {
    return unzipSync(bytes, { filter: file => names.has(file.name) });
  } catch {
    throw new ImportError('damagedZip');
  }
};

/**
 * Unpacks `files`, a subset of `listZipFiles(bytes)`, into a Map from name to
 * content. fflate inflates into a fixed buffer of the declared size, so an
 * understated size cannot exhaust memory: the content is truncated, and its
 * checksum does not match.
 */
export const unpackZipFiles = async (bytes, files, reportProgress) => {
  const contentsByName = new Map();
  for (const batch of groupIntoBatches(files)) {
    const contents = unpackBatch(bytes, batch);
    for (const { name, checksum } of batch) {
      if (computeChecksum(contents[name]) !== checksum) {
        throw new ImportError('damagedZip');
      }
      contentsByName.set(name, contents[name]);
    }
    await reportProgress(contentsByName.size / files.length);
  }
  return contentsByName;
};
