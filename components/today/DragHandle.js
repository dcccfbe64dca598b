import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useRuntime } from '../../context/RuntimeContext';
import IconButton from '../common/IconButton';

const MAX_TAP_DISTANCE = 8;
const OFFSETS = { moveUp: -1, moveDown: 1, ArrowUp: -1, ArrowDown: 1 };

/** Drags a card. Screen-reader actions and arrow keys move it, and a plain tap calls `onTap`. */
const DragHandle = ({ habitId, name, onTap }) => {
  const { t } = useTranslation();
  const { preferenceService } = useRuntime();
  const startDrag = useReorderableDrag();
  const startY = useRef();

  const moveBy = offset =>
    offset && preferenceService.moveHabit(habitId, offset);

  // A press from a keyboard has no position and starts no drag.
  const handlePressIn = ({ nativeEvent: { pageY } }) => {
    startY.current = pageY;
    if (pageY !== undefined) {
      startDrag();
    }
  };

  const handlePress = ({ nativeEvent, pageY = nativeEvent?.pageY }) => {
    const wasDragged = Math.abs(pageY - startY.current) > MAX_TAP_DISTANCE;
    if (!wasDragged) {
      onTap(habitId);
    }
  };

  return (
    <IconButton
      testID="drag-handle"
      icon="drag-horizontal-variant"
      label={t('habit.reorder', { name })}
      accessibilityActions={[
        { name: 'moveUp', label: t('habit.moveUp') },
        { name: 'moveDown', label: t('habit.moveDown') },
      ]}
      delayPressIn={0}
      onAccessibilityAction={event =>
        moveBy(OFFSETS[event.nativeEvent.actionName])
      }
      onKeyDown={event => moveBy(OFFSETS[event.nativeEvent.key])}
      onPressIn={handlePressIn}
      onPress={handlePress}
    />
  );
};

export default memo(DragHandle);
