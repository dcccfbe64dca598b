import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { COLORS } from '../../theme/colors';

// Each stepping stone is [x, y, radius].
const STONES = [
  [92, 148, 14],
  [116, 135, 11],
  [110, 122, 8.5],
  [124, 112, 6.5],
  [137, 106, 4.5],
];

/** Stepping stones that lead over a hill. */
const TrailArt = () => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={220} height={168} viewBox="0 0 220 168">
        <Path
          d="M10 148V104a100 100 0 0 1 200 0v44a20 20 0 0 1-20 20H30a20 20 0 0 1-20-20z"
          fill={colors.accent}
          opacity={0.14}
        />
        <Circle cx={152} cy={56} r={17} fill={COLORS.dark.gold} />
        <Path d="M10 108c30-26 62-28 100-4v40H10z" fill={COLORS.dark.accent} />
        <Path
          d="M10 132c56-4 84-38 140-34 24 2 44 8 60 18v32a20 20 0 0 1-20 20H30a20 20 0 0 1-20-20z"
          fill={colors.brand}
        />
        <Path
          d="M56 94V70"
          stroke={colors.brand}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Ellipse cx={56} cy={62} rx={13} ry={17} fill={colors.brand} />
        {STONES.map(([x, y, radius]) => (
          <Ellipse
            key={y}
            cx={x}
            cy={y}
            rx={radius}
            ry={radius * 0.42}
            fill={colors.brandPill}
          />
        ))}
      </Svg>
    </View>
  );
};

export default TrailArt;
