import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BatchesScreen } from '../screens/BatchesScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import type { TabRoutes } from '../types/routes';
import { FrostedBar } from './FrostedBar';

const Home = createBottomTabNavigator<TabRoutes>();

export function HomeTabs() {
  return (
    <Home.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FrostedBar {...props} />}>
      <Home.Screen name="Batches" component={BatchesScreen} />
      <Home.Screen name="Settings" component={PreferencesScreen} />
    </Home.Navigator>
  );
}
