import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import {type ReactNode, useEffect, useSyncExternalStore} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider, initialWindowMetrics} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {RuntimeContext} from './contexts/RuntimeContext';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashScreen} from './navigation/screens/signIn/CrashScreen';
import {selectAccountPhase} from './redux/accountSlice';
import type {Runtime} from './runtime';
import {FONT_FILES} from './theme/fonts';

interface AppProps {
  runtime: Runtime;
  /** Called once the first screen is drawn. */
  onReady?(): void;
  /** Shown in place of the app's screens. */
  children?: ReactNode;
}

export function App({runtime, onReady, children}: AppProps): ReactNode {
  const {services, store} = runtime;
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const hasStarted = useSyncExternalStore(
    store.subscribe,
    () => selectAccountPhase(store.getState()) !== 'starting',
  );
  const isReady = hasStarted && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      onReady?.();
    }
  }, [isReady, onReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={store}>
            <RuntimeContext value={runtime}>
              <StatusBar style="auto" />
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={error => services.crashReports.report(error)}>
                {children ?? <RootNavigator />}
              </ErrorBoundary>
            </RuntimeContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
