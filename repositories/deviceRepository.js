import {
  FORMAT_VERSION,
  NewerFormatError,
  isPlainObject,
  parseStoredValue,
} from './storageFormat';

const FORMAT_KEY = 'format';

const getDocumentKey = name => `device/${name}`;

/** Stores the format version and the documents that never leave the device. */
export const createDeviceRepository = buffer => ({
  /** Returns the documents named in `defaults`, or throws if the store cannot be used. */
  async loadDocuments(defaults) {
    const names = Object.keys(defaults);
    const texts = await buffer.readMany([
      FORMAT_KEY,
      ...names.map(getDocumentKey),
    ]);
    const parseOptionalValue = (key, isValid) =>
      texts[key] === null ? null : parseStoredValue(key, texts[key], isValid);

    const version = parseOptionalValue(FORMAT_KEY, Number.isInteger);
    if (version > FORMAT_VERSION) {
      throw new NewerFormatError(version);
    }
    if (version === null) {
      buffer.write(FORMAT_KEY, String(FORMAT_VERSION));
    }
    return Object.fromEntries(
      names.map(name => [
        name,
        {
          ...defaults[name],
          ...parseOptionalValue(getDocumentKey(name), isPlainObject),
        },
      ]),
    );
  },

  /** Returns a document out of raw stored `values`, or null if it is missing or unreadable. */
  findDocument(values, name) {
    try {
      return JSON.parse(values[getDocumentKey(name)]);
    } catch {
      return null;
    }
  },

  writeDocument: (name, document) =>
    buffer.write(getDocumentKey(name), JSON.stringify(document)),
});
