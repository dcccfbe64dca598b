import {
  CachesDirectoryPath,
  appendFile,
  readFile,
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
      assertFileSize((await stat(path)).size);
      // This library's 'ascii' is Latin-1: one character for each byte.
      return strToU8(await readFile(path, 'ascii'), true);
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
