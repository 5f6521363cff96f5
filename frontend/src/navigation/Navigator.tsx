import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { CrashGuard } from '../components/CrashGuard/CrashGuard';
import { usePalette } from '../styles/theme';
import { addressBar } from '../components/ui/addressBar';
import { type RouteParams, STACK_PATHS, TAB_PATHS } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

// On by default on a phone. In a browser it takes the hidden tabs out of the keyboard's reach.
if (!screensEnabled()) enableScreens();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const linking: LinkingOptions<RouteParams> = {
  enabled: addressBar.present,
  prefixes: [],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS } },
};

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      tabBar={props => <TabBar {...props} />}
    >
      {Object.entries(TAB_SCREENS).map(([name, screen]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator() {
  const { t } = useTranslation();
  const { page } = usePalette();
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back, which would take the drag from a chart.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ children, navigation }) => (
          <CrashGuard onBack={() => navigation.goBack()}>{children}</CrashGuard>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(STACK_SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
