import { useTranslation } from 'react-i18next';
import { useHabit } from '../../hooks/useHabit';
import CardDays from './CardDays';
import CardHeader from './CardHeader';
import CardSurface from './CardSurface';

/** The card as the form's `values` would draw it, with the days of `habitId` if given. */
const CardPreview = ({ habitId, values: { cardLayout, ...fields } }) => {
  const { t } = useTranslation();
  const habit = {
    ...fields,
    name: fields.name.trim() || t('habit.form.previewName'),
  };
  const habitState = { ...useHabit(habitId), habit };
  return (
    <CardSurface
      accessible
      role="img"
      aria-label={t('habit.form.preview')}
      habit={habit}
    >
      <CardHeader habitState={habitState} cardLayout={cardLayout} />
      <CardDays habitState={habitState} cardLayout={cardLayout} />
    </CardSurface>
  );
};

export default CardPreview;
