import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/media/Icon';
import { TabBar } from '@/components/navigation/TabBar';
import { DiaryScreen } from '@/screens/Diary/DiaryScreen';
import { LogScreen } from '@/screens/Log/LogScreen';
import { RecipesScreen } from '@/screens/Recipes/RecipesScreen';
import { ScanScreen } from '@/screens/Scan/ScanScreen';
import { VenuesScreen } from '@/screens/Venues/VenuesScreen';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Diary: 'notebook-outline',
  Scan: 'barcode-scan',
  Log: 'plus',
  Venues: 'map-marker-outline',
  Recipes: 'chef-hat',
};

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar {...props} icons={TAB_ICONS} raisedRouteName="Log" darkRouteName="Scan" />
      )}
    >
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Venues" component={VenuesScreen} options={{ title: 'Places' }} />
      <Tab.Screen name="Recipes" component={RecipesScreen} />
    </Tab.Navigator>
  );
}
