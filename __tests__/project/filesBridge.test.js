import { loadBridge } from './support/loadBridge';

const COPY_PATH = 'file:///cache/my copy/import';
const EXPORT_PATH = '/cache/amble.json';
const MEGABYTE = 1024 * 1024;

let contentByPath;
let fileSystem;
let picker;
let share;
let files;

const acceptAnySize = () => {};

const rejectAnyContent = byteCount => {
  if (byteCount > 0) {
    throw new RangeError('byteCount exceeds the limit');
  }
};

const stubPickedFile = (content, reportedSize = content.length) => {
  picker.pick.mockResolvedValue([{ uri: 'content://1', size: reportedSize }]);
  picker.keepLocalCopy.mockImplementation(async () => {
    contentByPath.set(COPY_PATH, Buffer.from(content));
    return [{ status: 'success', localUri: encodeURI(COPY_PATH) }];
  });
};

beforeEach(() => {
  contentByPath = new Map();
  fileSystem = {
    CachesDirectoryPath: '/cache',
    stat: async path => ({ size: contentByPath.get(path).length }),
    read: jest.fn(async (path, length, offset, encoding) =>
      contentByPath.get(path).toString(encoding, offset, offset + length),
    ),
    writeFile: async (path, text) => contentByPath.set(path, text),
    appendFile: async (path, text) =>
      contentByPath.set(path, contentByPath.get(path) + text),
    unlink: async path => contentByPath.delete(path),
  };
  picker = {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
  };
  share = { open: jest.fn() };
  jest.doMock('@dr.pogodin/react-native-fs', () => fileSystem);
  jest.doMock('@react-native-documents/picker', () => picker);
  jest.doMock('react-native-share', () => share);
  ({ files } = loadBridge('files'));
});

describe('pickFile', () => {
  test.each([0, 1, MEGABYTE, MEGABYTE + 1])(
    'returns the content of a binary file of %i bytes',
    async byteCount => {
      const content = Buffer.alloc(byteCount, Buffer.from([0, 0x80, 0xff]));
      stubPickedFile(content);
      expect(content.equals(await files.pickFile(acceptAnySize))).toBe(true);
    },
  );

  test('reads a large file less than a megabyte at a time', async () => {
    stubPickedFile(Buffer.alloc(2 * MEGABYTE));
    await files.pickFile(acceptAnySize);
    const [, length] = fileSystem.read.mock.calls[0];
    expect(length).toBeLessThan(MEGABYTE);
  });

  test('returns null when the user cancels', async () => {
    picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    await expect(files.pickFile(acceptAnySize)).resolves.toBeNull();
  });

  test('rejects when the picker fails', async () => {
    picker.pick.mockRejectedValue(new Error('no provider'));
    await expect(files.pickFile(acceptAnySize)).rejects.toThrow('no provider');
  });

  test('rejects when the copy fails', async () => {
    stubPickedFile('text');
    picker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'disk full' },
    ]);
    await expect(files.pickFile(acceptAnySize)).rejects.toThrow('disk full');
  });

  test('does not copy a file whose reported size exceeds the limit', async () => {
    stubPickedFile('text');
    await expect(files.pickFile(rejectAnyContent)).rejects.toThrow(RangeError);
    expect(picker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('checks the size of the copy when the provider reports none', async () => {
    stubPickedFile('text', null);
    await expect(files.pickFile(rejectAnyContent)).rejects.toThrow(RangeError);
  });

  test('deletes the copy after reading it', async () => {
    stubPickedFile('text');
    await files.pickFile(acceptAnySize);
    expect(contentByPath.has(COPY_PATH)).toBe(false);
  });

  test('deletes the copy when reading fails', async () => {
    stubPickedFile('text');
    fileSystem.read.mockRejectedValue(new Error('I/O error'));
    await expect(files.pickFile(acceptAnySize)).rejects.toThrow('I/O error');
    expect(contentByPath.has(COPY_PATH)).toBe(false);
  });
});

describe('shareJsonFile', () => {
  test('replaces an earlier export with the parts in order', async () => {
    contentByPath.set(EXPORT_PATH, '[0]');
    await files.shareJsonFile('amble.json', ['[1', ',2', ']']);
    expect(contentByPath.get(EXPORT_PATH)).toBe('[1,2]');
  });

  test('opens a cancellable share sheet with the file', async () => {
    await files.shareJsonFile('amble.json', ['[]']);
    expect(share.open).toHaveBeenCalledWith({
      url: `file://${EXPORT_PATH}`,
      type: 'application/json',
      failOnCancel: false,
    });
  });
});

test('shareText opens a cancellable share sheet with the text', async () => {
  await files.shareText('amble://example');
  expect(share.open).toHaveBeenCalledWith({
    message: 'amble://example',
    failOnCancel: false,
  });
});
