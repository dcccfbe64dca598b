import { MINUTE_MS, parseTimeOfDay, toTimeOfDay } from '../../domain/calendar';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import PickerRow from './PickerRow';

/** `value` is `HH:mm`. */
const TimeField = ({ label, value, onChange }) => (
  <PickerRow
    mode="time"
    label={label}
    text={useDateFormatter().formatTime(value)}
    timestamp={parseTimeOfDay(value) * MINUTE_MS}
    onChange={timestamp => onChange(toTimeOfDay(timestamp / MINUTE_MS))}
  />
);

export default TimeField;
