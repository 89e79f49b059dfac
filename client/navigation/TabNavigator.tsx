import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type ReactElement, useEffect } from "react";

import { useCaseReminders } from "@/hooks/useCaseReminders";
import { useUnpaidShareNotice } from "@/hooks/useUnpaidShareNotice";
import { AccountScreen } from "@/screens/account/AccountScreen";
import { CardListScreen } from "@/screens/cards/CardListScreen";
import { LibraryScreen } from "@/screens/library/LibraryScreen";
import { ScheduleScreen } from "@/screens/schedule/ScheduleScreen";
import { runAndReportError } from "@/stores/overlayStore";
import { indexUserValues } from "@/stores/userValues";

import { TabBar } from "./TabBar";
import type { TabRouteParams } from "./types";

const Tabs = createBottomTabNavigator<TabRouteParams>();

export function TabNavigator(): ReactElement {
  useEffect(() => runAndReportError(indexUserValues), []);
  useCaseReminders();
  useUnpaidShareNotice();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Cards" component={CardListScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
