/* global atob */
import {
  CachesDirectoryPath,
  appendFile,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { strToU8 } from 'fflate';
import Share from 'react-native-share';

const CHUNK_BYTES = 256 * 1024;

const pickDocument = async () => {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

/** Android returns a content URI, which has no path until it is copied. */
const copyToCache = async ({ uri }) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return decodeURI(copy.localUri);
};

/** Reads in chunks, because a large file as one Base64 string exceeds Android's heap limit. */
const readBytes = async (path, byteCount) => {
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const binaryString = atob(await read(path, CHUNK_BYTES, offset, 'base64'));
    bytes.set(strToU8(binaryString, true), offset);
  }
  return bytes;
};

export const files = {
  async pickFile(assertFileSize) {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    // Some providers report no size, so the copy is checked too.
    assertFileSize(document.size ?? 0);
    const path = await copyToCache(document);
    try {
      const { size } = await stat(path);
      assertFileSize(size);
      return await readBytes(path, size);
    } finally {
      await unlink(path);
    }
  },

  async shareJsonFile(name, [firstPart, ...otherParts]) {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, firstPart);
    for (const part of otherParts) {
      await appendFile(path, part);
    }
    await Share.open({
      url: `file://${path}`,
      type: 'application/json',
      failOnCancel: false,
    });
  },

  shareText: message => Share.open({ message, failOnCancel: false }),
};
