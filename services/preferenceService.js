import { selectActiveHabitIds } from '../store/selectors';

/** Changes the layout and the settings, which stay on this device. */
export const createPreferenceService = ({ database }) => {
  const updateDocument = (name, getFields) =>
    database.commit(({ state, putDocument }) =>
      putDocument(name, { ...state[name], ...getFields(state) }),
    );

  return {
    /** Moves a habit by `offset` positions among the active habits. */
    moveHabit: (habitId, offset) =>
      updateDocument('layout', state => {
        const toIndex = selectActiveHabitIds(state).indexOf(habitId) + offset;
        const activeIds = selectActiveHabitIds(state).filter(
          id => id !== habitId,
        );
        activeIds.splice(Math.max(toIndex, 0), 0, habitId);
        return {
          habitOrder: [...new Set([...activeIds, ...state.layout.habitOrder])],
        };
      }),

    setCalendarExpanded: calendarExpanded =>
      updateDocument('layout', () => ({ calendarExpanded })),

    updateSettings: fields => updateDocument('settings', () => fields),
  };
};
