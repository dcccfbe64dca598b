import { DAY_MS, MIN_DAY } from '../../domain/days';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import PickerRow from './PickerRow';

/** `value` and `maxDay` are day numbers. */
const DateField = ({ label, value, maxDay, onChange }) => (
  <PickerRow
    mode="date"
    label={label}
    text={useDateFormatter().formatDate(value)}
    timestamp={value * DAY_MS}
    minTimestamp={MIN_DAY * DAY_MS}
    maxTimestamp={maxDay * DAY_MS}
    onChange={timestamp =>
      onChange(
        Math.min(Math.max(Math.floor(timestamp / DAY_MS), MIN_DAY), maxDay),
      )
    }
  />
);

export default DateField;
