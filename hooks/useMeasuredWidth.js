import { useLayoutEffect, useRef, useState } from 'react';

/** Returns `[width, viewProps]`. The view that takes `viewProps` is measured before its first frame. */
export const useMeasuredWidth = () => {
  const ref = useRef(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => setWidth(ref.current.offsetWidth), []);

  const onLayout = ({ nativeEvent: { layout } }) => {
    // A covered screen can report no width.
    if (layout.width > 0) {
      setWidth(Math.round(layout.width));
    }
  };
  return [width, { ref, onLayout }];
};
