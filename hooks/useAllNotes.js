import { useCallback, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useAsyncResult } from './useAsyncResult';
import { useStoreValue } from './useStoreValue';

const NO_NOTES = [];

/** Returns `{ notes, isComplete }`. Until the first read is complete, `notes` holds the most recent ones. */
export const useAllNotes = () => {
  const { historyService } = useRuntime();
  const summaries = useStoreValue(state => state.summaries);
  const [readNotes] = useState(historyService.createNoteReader);
  const [partialNotes, setPartialNotes] = useState(NO_NOTES);
  const allNotes = useAsyncResult(
    useCallback(() => readNotes(setPartialNotes), [readNotes]),
    summaries,
  );
  return {
    notes: allNotes ?? partialNotes,
    isComplete: allNotes !== undefined,
  };
};
