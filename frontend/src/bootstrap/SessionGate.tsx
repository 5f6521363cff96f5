import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { addressBar } from '../components/ui/addressBar';
import { concealed } from '../components/ui/concealed';
import { Spinner } from '../components/ui/Spinner';
import { AccountProvider } from '../context/services';
import { useCovered, useLocked, useLockSettings, useSwitcherCover } from '../hooks/session/useLock';
import { useSession } from '../hooks/session/useSession';
import { Navigator } from '../navigation/Navigator';
import { DeletingScreen } from '../screens/session/DeletingScreen';
import { ErasedFileScreen } from '../screens/session/ErasedFileScreen';
import { InheritedFileScreen } from '../screens/session/InheritedFileScreen';
import { LockScreen } from '../screens/session/LockScreen';
import { LockSetupScreen } from '../screens/session/LockSetupScreen';
import { OpenFailedScreen } from '../screens/session/OpenFailedScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { dismissQuestion } from '../stores/question';
import { hideToast } from '../stores/toast';
import { useView } from '../stores/view';

/** The lock covers the routes and is not one of them: Back cannot leave it, and forms live on. */
function LockGate() {
  const locked = useLocked();
  const covered = useCovered();
  useSwitcherCover();
  useEffect(
    () => () => {
      // Whoever signs in next starts on this month's Home.
      addressBar.clear();
      dismissQuestion();
      useView.setState({ period: null });
    },
    []
  );
  // A toast may hold an amount or an undo, so it outlives neither the unlocked app nor the account.
  useEffect(() => hideToast, [covered]);
  if (!useLockSettings().offered) return <LockSetupScreen />;
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={locked}
        style={[StyleSheet.absoluteFill, covered && concealed]}
      >
        <Navigator />
      </View>
      {locked && <LockScreen />}
    </>
  );
}

export function SessionGate() {
  const { state } = useSession();
  switch (state.phase) {
    case 'opening':
      return <Spinner />;
    case 'signedOut':
      return <SignInScreen {...state} />;
    case 'failed':
      return <OpenFailedScreen error={state.error} />;
    case 'inherited':
      return <InheritedFileScreen />;
    case 'erased':
      return <ErasedFileScreen />;
    case 'deleting':
      return <DeletingScreen {...state} />;
    case 'open':
      return (
        <AccountProvider services={state.services}>
          <LockGate />
        </AccountProvider>
      );
  }
}
