import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { COLORS } from '../theme/colors';
import { LARGE_TEXT_SCALE } from '../theme/metrics';
import { getOrInsert } from '../utils/collections';

const ThemeContext = createContext(null);

/** `textScale` multiplies every text size, on top of the system's own scaling. */
export const ThemeProvider = ({ textScale = 1, children }) => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontScale = useWindowDimensions().fontScale * textScale;
  const theme = useMemo(
    () => ({
      scheme,
      colors: COLORS[scheme],
      textScale,
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_SCALE,
    }),
    [scheme, textScale, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for a style sheet that is created once for each theme. */
export const defineStyles = createStyles => {
  const stylesByTheme = new WeakMap();
  const useStyles = () => {
    const theme = useTheme();
    return getOrInsert(stylesByTheme, theme, () =>
      StyleSheet.create(createStyles(theme)),
    );
  };
  return useStyles;
};
