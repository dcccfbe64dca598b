import { startTransition, useEffect, useState } from 'react';

const DELAY_MS = 100;

/** Returns false until shortly after the first frame, for work that can wait for it. */
export const useIsPastFirstFrame = () => {
  const [isPast, setIsPast] = useState(false);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(
        () => startTransition(() => setIsPast(true)),
        DELAY_MS,
      );
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isPast;
};
