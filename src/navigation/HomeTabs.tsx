import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { DashboardScreen } from "@/features/dashboard/DashboardScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { SpotsScreen } from "@/features/spots/SpotsScreen";

import { TabBar } from "./TabBar";

export const HomeTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Trips: DashboardScreen,
    Spots: SpotsScreen,
    Settings: SettingsScreen,
  },
});
