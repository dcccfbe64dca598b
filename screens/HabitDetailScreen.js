import HabitDetail from '../components/detail/HabitDetail';
import { useRouteHabit } from '../hooks/useRouteHabit';

const HabitDetailScreen = ({ navigation }) => {
  const { habit } = useRouteHabit();
  return habit ? (
    <HabitDetail habitId={habit.id} onBack={navigation.goBack} />
  ) : null;
};

export default HabitDetailScreen;
