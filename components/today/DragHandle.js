import { memo, useRef } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import IconButton from '../common/IconButton';

const MAX_TAP_DISTANCE = 3;
const HOLD_TO_DRAG_MS = 150;
const OFFSETS = { moveUp: -1, moveDown: 1, ArrowUp: -1, ArrowDown: 1 };

/** Drags a card. Screen-reader actions and arrow keys move it, and a plain tap calls `onTap`. */
const DragHandle = ({ habitId, name, onTap }) => {
  const { t } = useTranslation();
  const { preferenceService } = useRuntime();
  const startDrag = useReorderableDrag();
  const touch = useRef({});

  const moveBy = offset =>
    offset && preferenceService.moveHabit(habitId, offset);

  // The list ends a drag only when a touch ends, so a drag must not start from a finished tap.
  const beginDrag = () => {
    if (!touch.current.isDragging && touch.current.startY !== undefined) {
      touch.current.isDragging = true;
      startDrag();
    }
  };

  const handlePressIn = ({ nativeEvent }) => {
    touch.current = { startY: nativeEvent.pageY, isDragging: false };
  };

  const handlePressMove = ({ nativeEvent }) => {
    if (Math.abs(nativeEvent.pageY - touch.current.startY) > MAX_TAP_DISTANCE) {
      beginDrag();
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
      onPressMove={handlePressMove}
      delayLongPress={HOLD_TO_DRAG_MS}
      onLongPress={beginDrag}
      onPress={() => touch.current.isDragging || onTap(habitId)}
    />
  );
};

export default memo(DragHandle);
