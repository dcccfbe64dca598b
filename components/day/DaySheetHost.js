import { useCallback, useState } from 'react';
import { DaySheetContext } from '../../context/DaySheetContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useHabit } from '../../hooks/useHabit';
import DaySheet from './DaySheet';

const OpenDay = ({ habitId, day, onClose }) => {
  const { historyService } = useRuntime();
  const { habit, summary, today } = useHabit(habitId);
  const readEntry = useCallback(
    () => historyService.readEntry(habitId, day),
    [historyService, habitId, day],
  );
  const entry = useAsyncResult(readEntry, summary);
  return habit && entry ? (
    <DaySheet habit={habit} entry={entry} today={today} onClose={onClose} />
  ) : null;
};

/** Shows Day Detail over `children` when one of them asks for it through useOpenDay. */
const DaySheetHost = ({ children }) => {
  const [target, setTarget] = useState(null);
  const openDay = useCallback(
    (habitId, day) => setTarget({ habitId, day }),
    [],
  );
  return (
    <DaySheetContext value={openDay}>
      {children}
      {target && (
        <OpenDay
          key={`${target.habitId}/${target.day}`}
          {...target}
          onClose={() => setTarget(null)}
        />
      )}
    </DaySheetContext>
  );
};

export default DaySheetHost;
