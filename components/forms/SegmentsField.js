import Field from './Field';
import Segments from './Segments';

const SegmentsField = ({ label, hint, ...props }) => (
  <Field label={label} hint={hint}>
    <Segments label={label} {...props} />
  </Field>
);

export default SegmentsField;
