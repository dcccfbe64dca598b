import { NativeModules, Platform } from 'react-native';
import { getWorkoutType } from './workoutTypeCodes';

const { AmbleWorkouts } = NativeModules;

const listeners = new Set();

const convertWorkout = ({ id, typeCode, endedAt, minutes }) => ({
  id,
  type: getWorkoutType(Platform.OS, typeCode),
  endedAt: new Date(endedAt).toISOString(),
  minutes,
});

export const workoutSource = {
  requestPermission: () => AmbleWorkouts.requestPermission(),

  getPermission: () => AmbleWorkouts.getPermission(),

  onWorkout(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async deliverRecent(since) {
    const workouts = JSON.parse(await AmbleWorkouts.readWorkouts(since));
    for (const workout of workouts.map(convertWorkout)) {
      listeners.forEach(listener => listener(workout));
    }
  },
};
