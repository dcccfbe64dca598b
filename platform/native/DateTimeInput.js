import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import PillButton from '../../components/common/PillButton';
import { useTheme } from '../../context/ThemeContext';

const toDate = timestamp =>
  timestamp === undefined ? undefined : new Date(timestamp);

/** The system's picker: inline on iOS, and a dialog behind a button on Android. */
const DateTimeInput = ({
  mode,
  label,
  text,
  timestamp,
  minTimestamp,
  maxTimestamp,
  onChange,
}) => {
  const { colors, scheme } = useTheme();
  const pickerProps = {
    mode,
    // The iOS picker treats timestamp 0, which is the time 00:00, as unset.
    value: toDate(timestamp === 0 ? 1 : timestamp),
    minimumDate: toDate(minTimestamp),
    maximumDate: toDate(maxTimestamp),
    timeZoneName: 'UTC',
    onValueChange: (_, date) => onChange(date.getTime()),
  };
  return Platform.OS === 'ios' ? (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.accentText}
      themeVariant={scheme}
    />
  ) : (
    <PillButton
      variant="secondary"
      label={text}
      aria-label={`${label}, ${text}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          is24Hour: uses24HourClock(),
        })
      }
    />
  );
};

export default DateTimeInput;
