import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import { App } from "./App";
import type { Services } from "./services/types";

/** Starts the app on `services`. `App` hides the splash screen once it has loaded. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
