import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ToastHost} from './components/ToastHost';
import {RootNavigator} from './navigation/RootNavigator';
import {StartupGate} from './navigation/StartupGate';
import {ServicesContext} from './services/ServicesContext';
import {ThemeProvider} from './theme';

export function App({runtime}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={runtime.services}>
          <StoreProvider store={runtime.store}>
            <I18nextProvider i18n={runtime.i18n}>
              <ThemeProvider>
                <ErrorBoundary>
                  <StartupGate>
                    <RootNavigator />
                  </StartupGate>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
