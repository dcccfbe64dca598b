import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useHabit } from './useHabit';

/** Returns `useHabit` for the screen's `habitId`, and leaves the screen once that habit is gone. */
export const useRouteHabit = () => {
  const navigation = useNavigation();
  const habitState = useHabit(useRoute().params.habitId);
  const isGone = habitState.habit === undefined;
  useEffect(() => {
    if (isGone && navigation.isFocused()) {
      navigation.popToTop();
    }
  }, [isGone, navigation]);
  return habitState;
};
