import { selectHabit, selectSummary } from '../store/selectors';
import { useStoreValue } from './useStoreValue';

/** Returns what is needed to draw a habit. `habit` is undefined once it is deleted. */
export const useHabit = habitId =>
  useStoreValue(state => ({
    habit: selectHabit(state, habitId),
    summary: selectSummary(state, habitId),
    today: state.today,
    settings: state.settings,
  }));
