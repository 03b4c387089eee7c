import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { GalleryScreen } from '../screens/gallery/GalleryScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { MixingRecoveryDialog } from '../screens/mixingGuide/MixingRecoveryDialog';
import { PaintsScreen } from '../screens/paints/PaintsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DraftRecoveryDialog } from '../screens/wizard/DraftRecoveryDialog';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
        <Tab.Screen name="Gallery" component={GalleryScreen} />
        <Tab.Screen name="Insights" component={InsightsScreen} />
        <Tab.Screen name="Paints" component={PaintsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <DraftRecoveryDialog />
      <MixingRecoveryDialog />
    </>
  );
}
