import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useOpenDay } from '../context/DaySheetContext';
import { useRuntime } from '../context/RuntimeContext';
import { useTranslation } from '../context/TranslationContext';

const LONG_PRESS_MS = 450;

/**
 * Returns the handlers that a card's dots share, and one long-press `gesture`
 * for all of them, which costs less than a detector on each dot.
 */
export const useDayControls = habitId => {
  const { t } = useTranslation();
  const { entryService } = useRuntime();
  const openHabitDay = useOpenDay();
  const touch = useRef({ day: null, isLongPress: false });

  return useMemo(() => {
    const openDay = day => openHabitDay(habitId, day);

    // The list uses the builder API too. The newer hooks would load a second detector.
    const gesture = Gesture.LongPress()
      .runOnJS(true)
      .minDuration(LONG_PRESS_MS)
      .onStart(() => {
        if (touch.current.day !== null) {
          touch.current.isLongPress = true;
          openDay(touch.current.day);
        }
      })
      .onFinalize(() => {
        // The press event that ends this touch may still follow.
        const endedTouch = touch.current;
        setTimeout(() =>
          Object.assign(endedTouch, { day: null, isLongPress: false }),
        );
      });

    return {
      gesture,
      openDay,
      accessibilityActions: [{ name: 'openDay', label: t('day.open') }],
      touchDay(day) {
        touch.current = { day, isLongPress: false };
      },
      /** Toggles the day, unless the press ends a long press. Returns whether it did. */
      pressDay(day) {
        if (!touch.current.isLongPress) {
          entryService.toggleDay(habitId, day);
        }
        return !touch.current.isLongPress;
      },
    };
  }, [t, entryService, openHabitDay, habitId]);
};
