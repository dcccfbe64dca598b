import { Platform, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import MessageBar from './components/app/MessageBar';
import RenderErrorBoundary from './components/app/RenderErrorBoundary';
import StorageBanner from './components/app/StorageBanner';
import StoreGate from './components/app/StoreGate';
import DaySheetHost from './components/day/DaySheetHost';
import { MotionProvider } from './context/MotionContext';
import { RuntimeContext, useRuntime } from './context/RuntimeContext';
import { ThemeProvider, defineStyles } from './context/ThemeContext';
import { TranslationProvider } from './context/TranslationContext';
import RootNavigator from './navigation/RootNavigator';

const AppContent = () => {
  const { trackEvent } = useRuntime();
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      {Platform.OS === 'android' && <StatusBar barStyle="light-content" />}
      <View style={styles.screens}>
        <RenderErrorBoundary onError={() => trackEvent('render_error')}>
          <StoreGate>
            <DaySheetHost>
              <RootNavigator />
            </DaySheetHost>
          </StoreGate>
        </RenderErrorBoundary>
        <MessageBar />
      </View>
      <StorageBanner />
    </GestureHandlerRootView>
  );
};

/** `runtime` comes from createRuntime. The entry point starts it. */
const App = ({ runtime, textScale }) => (
  <RuntimeContext value={runtime}>
    <TranslationProvider>
      <ThemeProvider textScale={textScale}>
        <MotionProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppContent />
          </SafeAreaProvider>
        </MotionProvider>
      </ThemeProvider>
    </TranslationProvider>
  </RuntimeContext>
);

const useStyles = defineStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  screens: { flex: 1 },
}));

export default App;
