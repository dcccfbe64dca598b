import { StyleSheet } from 'react-native';
import { useTranslation } from '../../context/TranslationContext';
import {
  MAX_FUTURE_DAYS,
  MIN_DAY,
  addMonths,
  getMonthRange,
  getYearStart,
} from '../../domain/days';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { TOUCH_TARGET } from '../../theme/metrics';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

/** Steps `monthStart` by a `unit` of 'month' or 'year', within the editable dates. */
const CalendarPager = ({ unit, monthStart, today, onChange, onShowYear }) => {
  const { t } = useTranslation();
  const { formatMonth, formatYear } = useDateFormatter();
  const isYear = unit === 'year';
  const lastMonthStart = getMonthRange(today + MAX_FUTURE_DAYS).first;

  const isShown = otherMonthStart =>
    isYear
      ? getYearStart(otherMonthStart) === getYearStart(monthStart)
      : otherMonthStart === monthStart;

  const moveBy = step =>
    onChange(
      Math.min(
        addMonths(monthStart, isYear ? step * 12 : step),
        lastMonthStart,
      ),
    );

  const renderArrow = (direction, icon, step) => (
    <IconButton
      icon={icon}
      color="text"
      label={t(`detail.calendar.${direction}.${unit}`)}
      disabled={isShown(step < 0 ? MIN_DAY : lastMonthStart)}
      onPress={() => moveBy(step)}
    />
  );

  return (
    <Row style={styles.pager}>
      {renderArrow('previous', 'chevron-left', -1)}
      {isYear ? (
        <AppText variant="label">{formatYear(monthStart)}</AppText>
      ) : (
        <Touchable
          aria-label={t('detail.calendar.chooseMonth', {
            month: formatMonth(monthStart),
          })}
          style={styles.title}
          onPress={onShowYear}
        >
          <AppText variant="label" isCentered>
            {formatMonth(monthStart)}
          </AppText>
          <Icon name="menu-down" size={20} />
        </Touchable>
      )}
      {renderArrow('next', 'chevron-right', 1)}
    </Row>
  );
};

const styles = StyleSheet.create({
  pager: { justifyContent: 'space-between', gap: 0 },
  title: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
  },
});

export default CalendarPager;
