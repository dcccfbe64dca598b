import { useCallback, useEffect, useRef, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { pickChangedFields } from '../utils/collections';
import { useAppStateListener } from './useAppStateListener';

const toValues = ({ completed, rest, note, effort }) => ({
  completion: (completed && 'done') || (rest && 'rest') || 'blank',
  note: note ?? '',
  effort,
});

/**
 * Holds edits to `entry` as `[values, editValues]`. Only the changed parts are
 * saved, on unmount and when the app leaves the foreground.
 */
export const useDayDraft = entry => {
  const { entryService } = useRuntime();
  const { habitId, day } = entry;
  const [shownEdits, setShownEdits] = useState({});
  const unsavedEdits = useRef({});

  const editValues = fields => {
    unsavedEdits.current = pickChangedFields(
      { ...unsavedEdits.current, ...fields },
      toValues(entry),
    );
    setShownEdits(unsavedEdits.current);
  };

  const saveEdits = useCallback(() => {
    if (Object.keys(unsavedEdits.current).length > 0) {
      entryService.saveDay(habitId, day, unsavedEdits.current);
      unsavedEdits.current = {};
    }
  }, [entryService, habitId, day]);

  // Saved edits stay shown until the entry that holds them arrives.
  useEffect(() => setShownEdits(unsavedEdits.current), [entry]);
  useEffect(() => saveEdits, [saveEdits]);
  useAppStateListener(saveEdits);

  return [{ ...toValues(entry), ...shownEdits }, editValues];
};
