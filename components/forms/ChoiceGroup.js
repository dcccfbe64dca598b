import Row from '../common/Row';
import Choice from './Choice';
import Field from './Field';

/** Wrapping pills. It chooses several of `values` if `value` is an array, and otherwise one. */
const ChoiceGroup = ({
  label,
  error,
  values,
  value,
  getLabel,
  getSpokenLabel,
  choiceStyle,
  style,
  onChange,
}) => {
  const isMultiple = Array.isArray(value);
  const isSelected = option =>
    isMultiple ? value.includes(option) : option === value;
  const invertSelection = option =>
    values.filter(candidate =>
      candidate === option ? !isSelected(option) : isSelected(candidate),
    );
  return (
    <Field label={label} error={error}>
      <Row
        wraps
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={style}
      >
        {values.map(option => (
          <Choice
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={getLabel(option)}
            spokenLabel={getSpokenLabel?.(option)}
            isSelected={isSelected(option)}
            style={choiceStyle}
            onPress={() =>
              onChange(isMultiple ? invertSelection(option) : option)
            }
          />
        ))}
      </Row>
    </Field>
  );
};

export default ChoiceGroup;
