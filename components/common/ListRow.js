import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { TOUCH_TARGET } from '../../theme/metrics';
import Icon from './Icon';
import TextBlock from './TextBlock';
import Touchable from './Touchable';

/** A pressable row. `leading` and `trailing` replace its icon and its chevron. */
const ListRow = ({ icon, title, detail, leading, trailing, ...props }) => {
  const { isLargeText } = useTheme();
  return (
    <Touchable style={styles.row} {...props}>
      {leading}
      {icon && !isLargeText && <Icon name={icon} color="accent" />}
      <TextBlock title={title} detail={detail} />
      {trailing ?? <Icon name="chevron-right" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});

export default ListRow;
