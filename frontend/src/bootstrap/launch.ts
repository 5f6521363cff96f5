import { createPorts } from '@evcek/ports';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { loadAsync } from 'expo-font';
import { addressBar } from '../components/ui/addressBar';
import { createI18n } from '../i18n';
import { createClock } from '../services/clock';
import { createAppServices } from '../services/createAppServices';
import { expoFiles } from '../services/database/expoDriver';
import { biometrics } from '../services/device/biometrics';
import { documents } from '../services/device/documents';
import { hashing } from '../services/device/hashing';
import { watchPresence } from '../services/device/presence';
import { secrets } from '../services/device/secrets';
import { speech } from '../services/device/speech';
import { storage } from '../services/device/storage';
import { forgetChoices, loadPreferences, usePreferences } from '../stores/preferences';
import { useView } from '../stores/view';
import { apiAddress } from './apiAddress';

/** The web build's page for deleting an account. It stands apart from any session. */
const DELETION_PATH = 'delete-account';

function maskByDefault() {
  if (usePreferences.getState().privacyDefault) useView.setState({ masked: true });
}

/** Wires the app to the phone, and starts opening the signed-in account. */
export async function launch() {
  const fonts = loadAsync({ Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, Ionicons });
  await loadPreferences();
  const presence = watchPresence();
  maskByDefault();
  presence.subscribe(({ inFront }) => {
    if (!inFront) maskByDefault();
  });

  const i18n = createI18n(usePreferences.getState().locale);
  usePreferences.subscribe(preferences => {
    if (preferences.locale !== i18n.language) void i18n.changeLanguage(preferences.locale);
  });

  const app = createAppServices({
    apiUrl: apiAddress(),
    files: expoFiles,
    clock: createClock(),
    device: { storage, documents, speech, presence },
    ports: createPorts({ storage, channelName: i18n.t('reminders.title') }),
    i18n,
    hashing,
    secrets,
    biometrics,
  });
  app.session.state.subscribe(({ phase }) => {
    if (phase === 'signedOut') forgetChoices();
  });
  const onDeletionPage = addressBar.path() === DELETION_PATH;
  if (!onDeletionPage) void app.session.open();

  // Without its fonts the app is plainer, but it works.
  await fonts.catch(console.warn);
  return { app, i18n, onDeletionPage };
}
