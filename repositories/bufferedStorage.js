import { coalesce } from '../utils/coalesce';
import { splitIntoChunks } from '../utils/collections';

const RETRY_DELAY_MS = 5000;
// SQLite allows 999 variables in a statement before Android 12.
const MAX_KEYS_PER_STATEMENT = 500;

/**
 * Buffers writes to AsyncStorage. Each flush saves everything pending in one
 * atomic `setMany`, so a kill leaves the state of some earlier flush. Values stay
 * in the buffer, and visible to reads, until they are saved.
 */
export const createBufferedStorage = (storage, onSaveResult) => {
  const pendingValues = new Map();
  let retryTimer;

  /** Resolves to whether everything written so far is saved. Never rejects. */
  const flush = coalesce(async () => {
    if (pendingValues.size === 0) {
      return true;
    }
    const values = Object.fromEntries(pendingValues);
    clearTimeout(retryTimer);
    try {
      await storage.setMany(values);
    } catch {
      retryTimer = setTimeout(flush, RETRY_DELAY_MS);
      onSaveResult(false);
      return false;
    }
    for (const [key, text] of Object.entries(values)) {
      if (pendingValues.get(key) === text) {
        pendingValues.delete(key);
      }
    }
    onSaveResult(true);
    return true;
  });

  const readMany = async keys => {
    const buffered = keys
      .filter(key => pendingValues.has(key))
      .map(key => [key, pendingValues.get(key)]);
    const stored = await Promise.all(
      splitIntoChunks(keys, MAX_KEYS_PER_STATEMENT).map(chunk =>
        storage.getMany(chunk),
      ),
    );
    return Object.assign({}, ...stored, Object.fromEntries(buffered));
  };

  const removeByPrefix = async prefix => {
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(prefix),
    );
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_STATEMENT)) {
      await storage.removeMany(chunk);
    }
  };

  return {
    flush,
    readMany,
    removeByPrefix,
    readAll: async () => readMany(await storage.getAllKeys()),
    write: (key, text) => pendingValues.set(key, text),
    stop: () => clearTimeout(retryTimer),
  };
};
