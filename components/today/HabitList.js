import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useIsMotionReduced } from '../../context/MotionContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useContentStyle } from '../../hooks/useContentStyle';
import HabitCard from './HabitCard';
import ReorderSheet from './ReorderSheet';

const MIN_CARD_PITCH = 126;
const HEADER_AND_TABS_HEIGHT = 124;
const STATIC_CELL = { opacity: 1, transform: [] };

const getKey = habitId => habitId;

const HabitList = ({ habitIds, selectedId, onOpen }) => {
  const { preferenceService } = useRuntime();
  const isMotionReduced = useIsMotionReduced();
  const { height } = useWindowDimensions();
  const [reorderingId, setReorderingId] = useState(null);

  const renderCard = useCallback(
    ({ item }) => (
      <HabitCard
        habitId={item}
        isSelected={item === selectedId}
        onOpen={onOpen}
        onReorder={setReorderingId}
      />
    ),
    [selectedId, onOpen],
  );

  return (
    <>
      <ReorderableList
        data={habitIds}
        keyExtractor={getKey}
        renderItem={renderCard}
        contentContainerStyle={useContentStyle()}
        initialNumToRender={Math.ceil(
          (height - HEADER_AND_TABS_HEIGHT) / MIN_CARD_PITCH,
        )}
        maxToRenderPerBatch={3}
        windowSize={3}
        animationDuration={isMotionReduced ? 0 : undefined}
        cellAnimations={isMotionReduced ? STATIC_CELL : undefined}
        onReorder={({ from, to }) =>
          preferenceService.moveHabit(habitIds[from], to - from)
        }
      />
      {reorderingId && (
        <ReorderSheet
          habitId={reorderingId}
          onClose={() => setReorderingId(null)}
        />
      )}
    </>
  );
};

export default HabitList;
