/**
 * The platform codes in each group of domain/workoutTypes.js: raw values of
 * HKWorkoutActivityType on iOS, and ExerciseSessionRecord.EXERCISE_TYPE_* on Android.
 */
const CODES_BY_TYPE = {
  running: {
    ios: { running: 37, wheelchairRunPace: 71 },
    android: { RUNNING: 56, RUNNING_TREADMILL: 57 },
  },
  walking: {
    ios: { walking: 52, wheelchairWalkPace: 70 },
    android: { WALKING: 79, WHEELCHAIR: 82 },
  },
  cycling: {
    ios: { cycling: 13, handCycling: 74 },
    android: { BIKING: 8, BIKING_STATIONARY: 9 },
  },
  swimming: {
    ios: { swimming: 46 },
    android: { SWIMMING_OPEN_WATER: 73, SWIMMING_POOL: 74 },
  },
  hiking: { ios: { hiking: 24 }, android: { HIKING: 37 } },
  strength: {
    ios: {
      functionalStrengthTraining: 20,
      traditionalStrengthTraining: 50,
      coreTraining: 59,
    },
    android: { CALISTHENICS: 13, STRENGTH_TRAINING: 70, WEIGHTLIFTING: 81 },
  },
  yoga: { ios: { yoga: 57 }, android: { YOGA: 83 } },
  pilates: { ios: { pilates: 66 }, android: { PILATES: 48 } },
  hiit: {
    ios: { highIntensityIntervalTraining: 63 },
    android: { HIGH_INTENSITY_INTERVAL_TRAINING: 36 },
  },
  rowing: { ios: { rowing: 35 }, android: { ROWING: 53, ROWING_MACHINE: 54 } },
  dance: {
    ios: { dance: 14, cardioDance: 77, socialDance: 78 },
    android: { DANCING: 16 },
  },
};

/** `platformName` is 'ios' or 'android'. */
export const getWorkoutType = (platformName, typeCode) =>
  Object.keys(CODES_BY_TYPE).find(type =>
    Object.values(CODES_BY_TYPE[type][platformName]).includes(typeCode),
  ) ?? 'other';
