import { useTheme } from '../context/ThemeContext';
import { getHabitTones } from '../theme/habitTones';

export const useHabitTones = habit =>
  getHabitTones(habit.color, useTheme().scheme);
