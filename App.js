import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/common/Toast';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { NowProvider } from './src/context/NowContext';
import { ScreenReaderProvider } from './src/context/ScreenReaderContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { AppNavigation } from './src/navigation/AppNavigation';
import { CrashScreen } from './src/screens/Startup/CrashScreen';
import { StartupGate } from './src/screens/Startup/StartupGate';

export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <AppearanceProvider>
              <ScreenReaderProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={services.errors.logError}
                >
                  <StartupGate>
                    <NowProvider>
                      <AppNavigation />
                    </NowProvider>
                  </StartupGate>
                </ErrorBoundary>
                <ToastHost />
              </ScreenReaderProvider>
            </AppearanceProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
