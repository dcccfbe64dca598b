import { useTranslation } from '../../context/TranslationContext';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import Notice from '../common/Notice';
import PillButton from '../common/PillButton';
import Row from '../common/Row';
import Surface from '../common/Surface';
import TextBlock from '../common/TextBlock';
import EmojiTile from '../habit/EmojiTile';

const MAX_LISTED_HABITS = 50;

const ImportPreview = ({
  content: { format, bundles, warnings },
  onConfirm,
  onCancel,
}) => {
  const { t } = useTranslation();

  const describeCounts = countedBundles =>
    ['dayCount', 'noteCount']
      .map(field =>
        t(`settings.import.${field}`, {
          count: countedBundles.reduce((sum, bundle) => sum + bundle[field], 0),
        }),
      )
      .join(' · ');

  return (
    <>
      <Surface>
        <Heading>
          {t('settings.import.found', {
            source: t(`settings.import.formats.${format}`),
          })}
        </Heading>
        <AppText variant="label">
          {t('settings.import.habitCount', { count: bundles.length })} ·{' '}
          {describeCounts(bundles)}
        </AppText>
        {warnings.map(({ code, ...details }) => (
          <Notice
            key={code}
            text={t(`importReport.warnings.${code}`, details)}
          />
        ))}
        <PillButton
          label={t('settings.import.confirm', { count: bundles.length })}
          onPress={onConfirm}
        />
        <PillButton
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </Surface>
      {bundles.length > 0 && (
        <Surface>
          {bundles.slice(0, MAX_LISTED_HABITS).map(bundle => (
            <Row key={bundle.habit.id} accessible>
              <EmojiTile habit={bundle.habit} />
              <TextBlock
                title={bundle.habit.name}
                detail={describeCounts([bundle])}
              />
            </Row>
          ))}
          {bundles.length > MAX_LISTED_HABITS && (
            <AppText color="textMuted">
              {t('settings.import.moreHabits', {
                count: bundles.length - MAX_LISTED_HABITS,
              })}
            </AppText>
          )}
        </Surface>
      )}
    </>
  );
};

export default ImportPreview;
