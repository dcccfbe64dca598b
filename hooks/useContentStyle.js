import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, PAGE_PADDING } from '../theme/metrics';

/** Returns the style of a screen's scrolling column: centred, and clear of the safe areas. */
export const useContentStyle = () => {
  const { left, right, bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      flexGrow: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH + left + right,
      alignSelf: 'center',
      paddingTop: PAGE_PADDING,
      paddingLeft: left + PAGE_PADDING,
      paddingRight: right + PAGE_PADDING,
      paddingBottom: bottom + PAGE_PADDING,
    }),
    [left, right, bottom],
  );
};
