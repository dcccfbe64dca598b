import {
  isPlainObject,
  isSummaryBlock,
  parseStoredValue,
} from './storageFormat';

/** A summary is stored in blocks of about five years, which bounds the size of a tap's write. */
const BLOCK_PAGES = 60;

/** `userId` is an account's id, or null for the habits that belong to no account. */
export const getOwnerPrefix = userId =>
  userId === null ? 'guest/' : `users/${userId}/`;

export const isKeyOfOtherAccount = (key, userId) =>
  key.startsWith('users/') && !key.startsWith(getOwnerPrefix(userId));

const getIndexKey = userId => `${getOwnerPrefix(userId)}index`;

/**
 * Stores what each owner needs at start: records, summaries and pull cursors.
 * An index lists their paths, so start never scans the keys of the history.
 */
export const createOwnerRepository = buffer => {
  const pathsByOwner = new Map();

  const writeValue = (userId, path, value) => {
    buffer.write(getOwnerPrefix(userId) + path, JSON.stringify(value));
    const paths = pathsByOwner.get(userId);
    if (!paths.has(path)) {
      paths.add(path);
      buffer.write(getIndexKey(userId), JSON.stringify([...paths]));
    }
  };

  const loadPaths = async userId => {
    const key = getIndexKey(userId);
    const { [key]: text } = await buffer.readMany([key]);
    return text === null ? [] : parseStoredValue(key, text, Array.isArray);
  };

  /**
   * Loads the values whose id passes `includesId`. A summary has its habit's id.
   * Must resolve before anything is written for `userId`.
   */
  const loadOwner = async (userId, includesId = () => true) => {
    const prefix = getOwnerPrefix(userId);
    const allPaths = await loadPaths(userId);
    const paths = allPaths.filter(path => includesId(path.split('/')[1]));
    const texts = await buffer.readMany(paths.map(path => prefix + path));
    const data = {
      habits: {},
      rules: {},
      challenges: {},
      summaries: {},
      cursors: {},
    };
    for (const path of paths) {
      const [collection, id] = path.split('/');
      const parseValue = isValid =>
        parseStoredValue(prefix + path, texts[prefix + path], isValid);
      if (collection === 'summaries') {
        const block = parseValue(isSummaryBlock);
        data.summaries[id] = data.summaries[id]
          ? Object.assign(data.summaries[id], block)
          : block;
      } else if (collection === 'cursors') {
        data.cursors[id] = parseValue(Number.isFinite);
      } else {
        data[collection][id] = parseValue(
          record => isPlainObject(record) && record.id === id,
        );
      }
    }
    pathsByOwner.set(userId, new Set(allPaths));
    return data;
  };

  const writeSummary = (userId, habitId, summary, changedPages) => {
    const blocks = new Set(
      changedPages.map(page => Math.floor(page / BLOCK_PAGES)),
    );
    for (const block of blocks) {
      const masksByPage = {};
      for (let offset = 0; offset < BLOCK_PAGES; offset += 1) {
        const page = block * BLOCK_PAGES + offset;
        masksByPage[page] = summary[page];
      }
      writeValue(userId, `summaries/${habitId}/${block}`, masksByPage);
    }
  };

  return {
    loadOwner,
    writeSummary,
    writeRecord: (collection, record) =>
      writeValue(record.userId, `${collection}/${record.id}`, record),
    writeCursor: (userId, collection, cursor) =>
      writeValue(userId, `cursors/${collection}`, cursor),
    /** Makes the owner's data unreachable at the next flush. */
    clearIndex: userId => buffer.write(getIndexKey(userId), '[]'),
    /** Frees the keys of an owner whose cleared index is saved. */
    removeKeys: userId => buffer.removeByPrefix(getOwnerPrefix(userId)),
  };
};
