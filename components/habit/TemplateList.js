import { useTranslation } from '../../context/TranslationContext';
import { TEMPLATES, TEMPLATE_GROUPS } from '../../domain/templates';
import { useStoreValue } from '../../hooks/useStoreValue';
import { selectActiveHabits } from '../../store/selectors';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import Surface from '../common/Surface';
import EmojiTile from './EmojiTile';

/** Calls `onPick` with the habit fields of the chosen template. */
const TemplateList = ({ onPick }) => {
  const { t } = useTranslation();
  const usedIds = useStoreValue(state =>
    selectActiveHabits(state).map(habit => habit.templateId),
  );

  const renderTemplate = ({ id, group, ...fields }) => {
    const name = t(`templates.names.${id}`);
    const isUsed = usedIds.includes(id);
    const goal = t(`habit.goal.${fields.kind}.${fields.goalPeriod}`, {
      count: fields.goalCount,
    });
    return (
      <ListRow
        key={id}
        title={name}
        detail={isUsed ? t('templates.inUse') : goal}
        leading={<EmojiTile habit={fields} />}
        trailing={<Icon name={isUsed ? 'check' : 'plus'} color="accent" />}
        onPress={() => onPick({ ...fields, name, templateId: id })}
      />
    );
  };

  return TEMPLATE_GROUPS.map(group => (
    <Section key={group} title={t(`templates.groups.${group}`)}>
      <Surface>
        {TEMPLATES.filter(template => template.group === group).map(
          renderTemplate,
        )}
      </Surface>
    </Section>
  ));
};

export default TemplateList;
