import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/bootstrap/App';

void preventAutoHideAsync();
registerRootComponent(App);
