import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {RuntimeContext} from './contexts/RuntimeContext';
import {RootNavigator} from './navigation/RootNavigator';
import type {Runtime} from './runtime';
import {FONT_FILES} from './theme/fonts';

interface AppProps {
  runtime: Runtime;
}

export function App({runtime}: AppProps): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={runtime.store}>
            <RuntimeContext value={runtime}>
              <StatusBar style="auto" />
              <RootNavigator />
            </RuntimeContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
