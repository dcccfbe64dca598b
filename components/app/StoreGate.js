import { useCallback, useEffect } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';
import { useStoreValue } from '../../hooks/useStoreValue';
import { selectActiveHabitIds } from '../../store/selectors';
import RecoveryPage from './RecoveryPage';

/** Tells the runtime when Today has been drawn, and when the app enters or leaves the foreground. */
const LifecycleReporter = () => {
  const { finishStart, handleForeground, handleBackground } =
    useRuntime().lifecycleService;
  const isPastFirstFrame = useIsPastFirstFrame();
  useEffect(() => {
    if (isPastFirstFrame) {
      finishStart();
    }
  }, [isPastFirstFrame, finishStart]);
  useAppStateListener(
    useCallback(
      isActive => (isActive ? handleForeground() : handleBackground()),
      [handleForeground, handleBackground],
    ),
  );
  return null;
};

/** Draws `children` once the store is open, or holds the first cards. */
const StoreGate = ({ children }) => {
  const { lifecycleService } = useRuntime();
  const status = useStoreValue(state => state.status);
  const hasCards = useStoreValue(
    state => selectActiveHabitIds(state).length > 0,
  );
  const isReady = status === 'ready';
  if (!isReady && status !== 'loading') {
    return (
      <RecoveryPage
        textKey={`common.storage.${status}`}
        onRetry={lifecycleService.start}
      />
    );
  }
  return (
    <>
      {isReady && <LifecycleReporter />}
      {(isReady || hasCards) && children}
    </>
  );
};

export default StoreGate;
