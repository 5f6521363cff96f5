import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/CrashGuard/CrashGuard';
import { QuestionHost } from '../components/Sheet/QuestionHost';
import { ToastHost } from '../components/ToastHost/ToastHost';
import { ThemeProvider } from '../components/ui/ThemeProvider';
import { AppServicesContext } from '../context/services';
import { DeletionPage } from '../screens/session/DeletionPage';
import { themedStyles } from '../styles/theme';
import { size } from '../styles/tokens';
import { launch } from './launch';
import { SessionGate } from './SessionGate';

/** Outside React, since Android may mount the root again while the services go on running. */
const launching = launch();

/** In a wide browser the app is a centred column of phone width. */
function Column({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

export function App() {
  const [launched, setLaunched] = useState<Awaited<typeof launching>>();
  useEffect(() => {
    void launching.then(setLaunched).then(hideAsync);
  }, []);
  if (!launched) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={launched.i18n}>
            <AppServicesContext value={launched.app}>
              <ThemeProvider>
                <Column>
                  <CrashGuard>
                    {launched.onDeletionPage ? <DeletionPage /> : <SessionGate />}
                    <QuestionHost />
                    <ToastHost />
                  </CrashGuard>
                </Column>
              </ThemeProvider>
            </AppServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(palette => ({
  window: { flex: 1, backgroundColor: palette.band },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
}));
