import { isLive } from '../domain/records';
import { createRule, editRule, listRuleTypes } from '../domain/rules';
import { selectHabit } from '../store/selectors';

export const createRuleService = ({
  store,
  database,
  wakeService,
  workoutService,
  reminderService,
  trackEvent,
}) => {
  /** Asks for the permission that `type` needs, and resolves to the rule's resulting state. */
  const requestActivation = async type => {
    if (type === 'time') {
      // The rule works without notifications, so saving it does not wait for the answer.
      reminderService.requestPermission();
    }
    const active = type !== 'workout' || (await workoutService.requestAccess());
    return { active, awaitsPermission: !active };
  };

  /** Applies what is due under the old settings first, and under the new ones afterwards. */
  const commitBetweenWakes = async compute => {
    await wakeService.wake();
    await database.commit(compute);
    await wakeService.wake();
  };

  const updateRule = (ruleId, fields) =>
    commitBetweenWakes(({ state, now, putRecord }) => {
      if (isLive(state.rules[ruleId])) {
        putRecord('rules', editRule(state.rules[ruleId], fields, now));
      }
    });

  return {
    /** Resolves to the new rule's id, or undefined if the habit does not offer its type. */
    async addRule(habitId, fields) {
      trackEvent('rule_created');
      const activation = await requestActivation(fields.type);
      let rule;
      await commitBetweenWakes(({ state, now, putRecord }) => {
        const habit = selectHabit(state, habitId);
        if (habit && listRuleTypes(habit).includes(fields.type)) {
          rule = createRule(habit, { ...fields, ...activation }, now);
          putRecord('rules', rule);
        }
      });
      return rule?.id;
    },

    updateRule,

    /** For a rule that was made on another device, or while access was off. */
    requestWorkoutAccess: () =>
      workoutService.requestAccess().then(wakeService.wake),

    async setRuleActive(ruleId, active) {
      const fields = active
        ? await requestActivation(store.getState().rules[ruleId].type)
        : { active: false, awaitsPermission: false };
      await updateRule(ruleId, fields);
    },

    deleteRule: ruleId => updateRule(ruleId, { deleted: true }),
  };
};
