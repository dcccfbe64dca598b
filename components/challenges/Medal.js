import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { COLORS } from '../../theme/colors';

// Each medal has its own emblem, so colour is never the only difference: a star, a leaf and a drop.
const EMBLEMS = {
  gold: 'M24 30l3 6.4 7 .9-5.1 4.8 1.3 6.9-6.2-3.4-6.2 3.4 1.3-6.9-5.1-4.8 7-.9z',
  silver: 'M16.5 47.5c-1-10 5-15 15-15 0 10-5 16-15 15z',
  bronze: 'M24 31c4 5 6.2 8 6.2 11.2a6.2 6.2 0 0 1-12.4 0C17.8 39 20 36 24 31z',
};

/** Draws a 'gold', 'silver' or 'bronze' medal, or its outline if it `isVacant`. */
const Medal = ({ medal, isVacant, width = 48 }) => {
  const { colors } = useTheme();
  const metal = COLORS.dark[medal];
  return (
    <Svg width={width} height={width * 1.25} viewBox="0 0 48 60">
      <Path
        d="M8 0h12l10 24H18z"
        fill={isVacant ? colors.control : colors.brand}
      />
      <Path
        d="M40 0H28L18 24h12z"
        fill={isVacant ? colors.control : COLORS.dark.accent}
      />
      <Circle
        cx={24}
        cy={40}
        r={18}
        fill={isVacant ? colors.card : metal}
        stroke={isVacant ? colors.outline : colors[medal]}
        strokeWidth={2}
        strokeDasharray={isVacant ? '3 4' : undefined}
      />
      {!isVacant && (
        <Circle
          cx={24}
          cy={40}
          r={14}
          fill="none"
          stroke={COLORS.dark.onMedal}
          opacity={0.25}
        />
      )}
      <Path
        d={EMBLEMS[medal]}
        fill={isVacant ? colors.control : COLORS.dark.onMedal}
        opacity={isVacant ? 1 : 0.7}
      />
    </Svg>
  );
};

export default Medal;
