import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const MotionContext = createContext(false);

/** Follows the system's reduced-motion setting while the app runs. */
export const MotionProvider = ({ children }) => {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return <MotionContext value={isMotionReduced}>{children}</MotionContext>;
};

export const useIsMotionReduced = () => useContext(MotionContext);
