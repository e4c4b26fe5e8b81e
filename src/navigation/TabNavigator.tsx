import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { HomeScreen } from '../screens/HomeScreen';
import { PerformanceScreen } from '../screens/PerformanceScreen';
import { SetsScreen } from '../screens/SetsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TutorScreen } from '../screens/TutorScreen';
import type { TabParams } from './routes';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { wide } = useLayout();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={(props) => (wide ? <SideRail {...props} /> : <TabBar {...props} />)}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Sets" component={SetsScreen} />
      <Tabs.Screen name="Tutor" component={TutorScreen} />
      <Tabs.Screen name="Performance" component={PerformanceScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

/** In a browser the other tabs stay on the page, behind this one, where the Tab key would reach them. */
function TabPage({ children }: PropsWithChildren): ReactElement {
  const forBrowsers = { inert: !useIsFocused() };
  return (
    <View {...forBrowsers} style={styles.page}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
