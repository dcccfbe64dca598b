import { View } from 'react-native';
import { defineStyles } from '../../context/ThemeContext';
import ListRow from '../common/ListRow';

/** A row that is one switch as a whole. */
const ToggleRow = ({ title, detail, value, onChange, error, ...props }) => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      onPress={() => onChange(!value)}
      {...props}
    />
  );
};

const useStyles = defineStyles(({ colors }) => ({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.selected,
    backgroundColor: colors.selected,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: 11,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 22, height: 22, backgroundColor: colors.onSelected },
}));

export default ToggleRow;
