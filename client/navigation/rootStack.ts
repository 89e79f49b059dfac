import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { RootRouteParams } from "./types";

export const RootStack = createNativeStackNavigator<RootRouteParams>();
