import { useTranslation } from '../../context/TranslationContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import PillButton from '../common/PillButton';
import Surface from '../common/Surface';

/** `example` is a date cell's `value` with its `dayFirst` and `monthFirst` readings. */
const DateOrderQuestion = ({ example, onAnswer }) => {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <Surface>
      <Heading>
        {t('settings.import.dateOrderTitle', { value: example.value })}
      </Heading>
      <AppText color="textSecondary">
        {t('settings.import.dateOrderBody')}
      </AppText>
      {['dayFirst', 'monthFirst'].map(dateOrder => (
        <PillButton
          key={dateOrder}
          variant="secondary"
          label={t(`settings.import.${dateOrder}`, {
            date: formatDate(example[dateOrder]),
          })}
          onPress={() => onAnswer(dateOrder)}
        />
      ))}
    </Surface>
  );
};

export default DateOrderQuestion;
