import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { CardListScreen } from "@/screens/cards/CardListScreen";

import { TabBar } from "./TabBar";
import type { TabRouteParams } from "./types";

const Tabs = createBottomTabNavigator<TabRouteParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Cards" component={CardListScreen} />
    </Tabs.Navigator>
  );
}
