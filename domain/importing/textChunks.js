// Hermes has no TextDecoder of its own.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ImportError } from './ImportError';

const CHUNK_BYTES = 64 * 1024;

/** Decodes UTF-8 `bytes` in `chunkCount` steps. Call `decodeChunk` with each index in order. */
export const openTextChunks = bytes => {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunkCount = Math.max(1, Math.ceil(bytes.length / CHUNK_BYTES));
  const decodeChunk = index => {
    const chunk = bytes.subarray(
      index * CHUNK_BYTES,
      (index + 1) * CHUNK_BYTES,
    );
    try {
      return decoder.decode(chunk, { stream: index < chunkCount - 1 });
    } catch {
      throw new ImportError('notUtf8');
    }
  };
  return { chunkCount, decodeChunk };
};
