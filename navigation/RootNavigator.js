import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { defineLazyComponent } from '../components/common/defineLazyComponent';
import { useIsMotionReduced } from '../context/MotionContext';
import { useTheme } from '../context/ThemeContext';
import HabitDetailScreen from '../screens/HabitDetailScreen';
import { FONTS } from '../theme/metrics';
import TabNavigator from './TabNavigator';

const SCREENS = {
  Tabs: TabNavigator,
  HabitDetail: HabitDetailScreen,
  AddHabit: defineLazyComponent(() => import('../screens/AddHabitScreen')),
  EditHabit: defineLazyComponent(() => import('../screens/EditHabitScreen')),
  Automations: defineLazyComponent(
    () => import('../screens/AutomationsScreen'),
  ),
  Challenges: defineLazyComponent(() => import('../screens/ChallengesScreen')),
  NoteSearch: defineLazyComponent(() => import('../screens/NoteSearchScreen')),
  ArchivedHabits: defineLazyComponent(
    () => import('../screens/ArchivedHabitsScreen'),
  ),
  Import: defineLazyComponent(() => import('../screens/ImportScreen')),
  SignIn: defineLazyComponent(() => import('../screens/SignInScreen')),
  CreateAccount: defineLazyComponent(
    () => import('../screens/CreateAccountScreen'),
  ),
  PasswordReset: defineLazyComponent(
    () => import('../screens/PasswordResetScreen'),
  ),
  DeleteAccount: defineLazyComponent(
    () => import('../screens/DeleteAccountScreen'),
  ),
};

const RootStack = createNativeStackNavigator();

const toNavigationTheme = ({ scheme, colors }) => {
  const regular = { fontFamily: FONTS.regular, fontWeight: 'normal' };
  const bold = { fontFamily: FONTS.bold, fontWeight: 'normal' };
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.brand,
      text: colors.text,
      border: colors.divider,
      notification: colors.notice,
    },
    fonts: { regular, medium: bold, bold, heavy: bold },
  };
};

const RootNavigator = () => {
  const theme = useTheme();
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <RootStack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle: 'light',
          animation,
        }}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <RootStack.Screen key={name} name={name} component={component} />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
