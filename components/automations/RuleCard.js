import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { listRuleTypes } from '../../domain/rules';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStoreValue } from '../../hooks/useStoreValue';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';
import PillButton from '../common/PillButton';
import Row from '../common/Row';
import Surface from '../common/Surface';
import { SOURCE_ICONS } from '../day/SourceBadge';
import ToggleRow from '../forms/ToggleRow';
import { describeRule } from './describeRule';
import ShortcutGuide from './ShortcutGuide';

const selectNoticeKey = (
  { workoutPermission, notificationPermission },
  rule,
) => {
  if (
    rule.type === 'workout' &&
    workoutPermission &&
    workoutPermission !== 'granted'
  ) {
    return `automations.workoutAccess.${workoutPermission}`;
  }
  return rule.type === 'time' &&
    rule.active &&
    notificationPermission === 'denied'
    ? 'automations.notificationsOff.rule'
    : null;
};

const RuleCard = ({ rule, habit, onEdit }) => {
  const { t } = useTranslation();
  const { ruleService } = useRuntime();
  const formatter = useDateFormatter();
  const weekStart = useStoreValue(state => state.settings.weekStart);
  const noticeKey = useStoreValue(state => selectNoticeKey(state, rule));
  const [isRemoving, setIsRemoving] = useState(false);
  const { title, detail } = describeRule(rule, { t, formatter, weekStart });
  const isOffered = listRuleTypes(habit).includes(rule.type);

  return (
    <Surface style={styles.card}>
      <ToggleRow
        icon={SOURCE_ICONS[rule.type]}
        title={title}
        detail={detail}
        value={rule.active && isOffered}
        disabled={!isOffered}
        onChange={active => ruleService.setRuleActive(rule.id, active)}
      />
      {noticeKey && <Notice text={t(noticeKey)} />}
      {noticeKey && rule.type === 'workout' && isOffered && (
        <PillButton
          variant="secondary"
          label={t('automations.askForAccess')}
          onPress={ruleService.requestWorkoutAccess}
        />
      )}
      {rule.type === 'shortcut' && <ShortcutGuide rule={rule} />}
      <Row wraps style={styles.actions}>
        {rule.type !== 'shortcut' && (
          <PillButton
            variant="quiet"
            label={t('common.edit')}
            aria-label={t('automations.editNamedRule', { rule: title })}
            onPress={onEdit}
          />
        )}
        <PillButton
          variant="quiet"
          label={t('automations.remove')}
          aria-label={t('automations.removeNamedRule', { rule: title })}
          onPress={() => setIsRemoving(true)}
        />
      </Row>
      {isRemoving && (
        <ConfirmSheet
          title={t('automations.removeTitle')}
          body={t('automations.removeBody')}
          confirmLabel={t('automations.remove')}
          onConfirm={() => ruleService.deleteRule(rule.id)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  actions: {
    justifyContent: 'flex-end',
    gap: 0,
    marginTop: -8,
    marginRight: -12,
  },
});

export default RuleCard;
