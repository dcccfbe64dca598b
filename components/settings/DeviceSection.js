import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { MAX_DAY_END_HOUR, toTimeOfDay } from '../../domain/calendar';
import { listWeekdays } from '../../domain/days';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStoreValue } from '../../hooks/useStoreValue';
import Row from '../common/Row';
import Section from '../common/Section';
import Surface from '../common/Surface';
import TextBlock from '../common/TextBlock';
import Field from '../forms/Field';
import Stepper from '../forms/Stepper';
import ToggleRow from '../forms/ToggleRow';
import WeekdayField from '../forms/WeekdayField';

const MONDAY = 1;

const DeviceSection = () => {
  const { t } = useTranslation();
  const { updateSettings } = useRuntime().preferenceService;
  const { formatTime } = useDateFormatter();
  const settings = useStoreValue(state => state.settings);
  const formatDayEnd = hour =>
    hour === 0
      ? t('settings.days.midnight')
      : formatTime(toTimeOfDay(hour * 60));
  return (
    <Section title={t('settings.days.title')}>
      <Surface>
        <Field
          label={t('settings.days.dayEnd')}
          hint={t('settings.days.dayEndHint')}
        >
          <Stepper
            label={t('settings.days.dayEnd')}
            value={settings.dayEndHour}
            min={0}
            max={MAX_DAY_END_HOUR}
            formatValue={formatDayEnd}
            onChange={dayEndHour => updateSettings({ dayEndHour })}
          />
        </Field>
        <WeekdayField
          label={t('settings.days.weekStart')}
          values={listWeekdays(MONDAY)}
          value={settings.weekStart}
          onChange={weekStart => updateSettings({ weekStart })}
        />
        <ToggleRow
          title={t('settings.days.hideNumbers')}
          detail={t('settings.days.hideNumbersHint')}
          value={settings.hideNumbers}
          onChange={hideNumbers => updateSettings({ hideNumbers })}
        />
        <Row>
          <TextBlock
            title={t('settings.days.appearance')}
            detail={t('settings.days.appearanceHint')}
          />
        </Row>
      </Surface>
    </Section>
  );
};

export default DeviceSection;
