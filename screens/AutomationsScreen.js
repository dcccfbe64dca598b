import { useState } from 'react';
import RuleCard from '../components/automations/RuleCard';
import RuleSheet from '../components/automations/RuleSheet';
import AppText from '../components/common/AppText';
import EmptyState from '../components/common/EmptyState';
import Page from '../components/common/Page';
import PillButton from '../components/common/PillButton';
import { useTranslation } from '../context/TranslationContext';
import { listChildren } from '../domain/records';
import { useRouteHabit } from '../hooks/useRouteHabit';
import { useStoreValue } from '../hooks/useStoreValue';

const AutomationsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { habit } = useRouteHabit();
  const rules = useStoreValue(state =>
    listChildren(state.rules, route.params.habitId),
  );
  // `{ rule }` edits that rule, and `{}` adds one.
  const [sheetProps, setSheetProps] = useState(null);
  if (!habit) {
    return null;
  }
  const addButton = (
    <PillButton
      icon="plus"
      label={t('automations.addRule')}
      onPress={() => setSheetProps({})}
    />
  );

  return (
    <Page
      title={t('automations.title')}
      subtitle={habit.name}
      onBack={navigation.goBack}
    >
      {rules.length === 0 ? (
        <EmptyState
          title={t('automations.emptyTitle')}
          body={t(`automations.emptyBody.${habit.kind}`)}
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          {rules.map(rule => (
            <RuleCard
              key={rule.id}
              rule={rule}
              habit={habit}
              onEdit={() => setSheetProps({ rule })}
            />
          ))}
          {addButton}
          <AppText color="textMuted" isCentered>
            {t('automations.manualWins')}
          </AppText>
        </>
      )}
      {sheetProps && (
        <RuleSheet
          {...sheetProps}
          habit={habit}
          onClose={() => setSheetProps(null)}
        />
      )}
    </Page>
  );
};

export default AutomationsScreen;
