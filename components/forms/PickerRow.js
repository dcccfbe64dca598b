import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import AppText from '../common/AppText';
import Row from '../common/Row';

/** A label beside the platform's date or time picker, which works in UTC timestamps. */
const PickerRow = ({ label, ...pickerProps }) => {
  const { DateTimeInput } = useRuntime().views;
  return (
    <Row wraps style={styles.row}>
      <AppText variant="bodyBold" color="textSecondary">
        {label}
      </AppText>
      <DateTimeInput label={label} {...pickerProps} />
    </Row>
  );
};

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });

export default PickerRow;
