import { getOwnerPrefix } from './ownerRepository';
import { decodePage, encodePage } from './storageFormat';

const CACHE_CAPACITY = 512;

/** Stands for a page that cannot be read or decoded. It must never be written. */
export const UNREADABLE_PAGE = Object.freeze([]);

const getPageKey = ({ userId, habitId, page }) =>
  `${getOwnerPrefix(userId)}entries/${habitId}/${page}`;

/**
 * Stores entries by page, behind a least-recently-used cache. A page is
 * addressed by `{ userId, habitId, page }` and is an array sorted by day.
 */
export const createPageRepository = buffer => {
  const cache = new Map();
  // One read for each key at a time, so a slow read cannot replace a newer write.
  const activeReads = new Map();

  const cachePage = (key, entries) => {
    cache.delete(key);
    cache.set(key, entries);
  };

  const readPages = async addressByKey => {
    const texts = await buffer
      .readMany([...addressByKey.keys()])
      .catch(() => ({}));
    for (const [key, address] of addressByKey) {
      activeReads.delete(key);
      try {
        cachePage(key, decodePage(key, texts[key], address));
      } catch {
        cachePage(key, UNREADABLE_PAGE);
      }
    }
  };

  return {
    /** Returns the page's entries, or undefined until `loadPages` has read it. */
    getCachedPage(address) {
      const key = getPageKey(address);
      const entries = cache.get(key);
      if (entries) {
        cachePage(key, entries);
      }
      return entries;
    },

    loadPages(addresses) {
      const keyedAddresses = addresses.map(address => [
        getPageKey(address),
        address,
      ]);
      const unread = new Map(
        keyedAddresses.filter(
          ([key]) => !cache.has(key) && !activeReads.has(key),
        ),
      );
      if (unread.size > 0) {
        const read = readPages(unread);
        unread.forEach((_, key) => activeReads.set(key, read));
      }
      return Promise.all(keyedAddresses.map(([key]) => activeReads.get(key)));
    },

    writePage(address, entries) {
      const key = getPageKey(address);
      cachePage(key, entries);
      buffer.write(key, encodePage(address.page, entries));
    },

    /** Copies a page without decoding it. Rejects if it cannot be read. */
    async copyRawPage(fromAddress, toAddress) {
      const key = getPageKey(fromAddress);
      const { [key]: text } = await buffer.readMany([key]);
      buffer.write(getPageKey(toAddress), text ?? '');
    },

    trimCache() {
      for (const key of cache.keys()) {
        if (cache.size <= CACHE_CAPACITY) {
          return;
        }
        cache.delete(key);
      }
    },

    async clearCache() {
      await Promise.allSettled([...activeReads.values()]);
      cache.clear();
    },
  };
};
