import { useTranslation } from '../../context/TranslationContext';
import CardDays from './CardDays';
import CardHeader from './CardHeader';
import CardSurface from './CardSurface';

/** The card as a form's `values` would draw it. An existing habit shows its real days. */
const CardPreview = ({ values: { cardLayout, ...fields } }) => {
  const { t } = useTranslation();
  const habit = {
    ...fields,
    name: fields.name.trim() || t('habit.form.previewName'),
  };
  return (
    <CardSurface
      accessible
      role="img"
      aria-label={t('habit.form.preview')}
      habit={habit}
    >
      <CardHeader habit={habit} cardLayout={cardLayout} />
      <CardDays habit={habit} cardLayout={cardLayout} />
    </CardSurface>
  );
};

export default CardPreview;
