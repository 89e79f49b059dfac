import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { CrashBoundary } from "@/components/CrashBoundary";
import { ServicesContext } from "@/hooks/useServices";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { Services } from "@/services/types";
import { startApp } from "@/stores/appLifecycle";
import { closeAllOverlays, runAndReportError } from "@/stores/overlayStore";
import { loadPreferences, usePreferenceStore } from "@/stores/preferenceStore";
import { useSessionStore } from "@/stores/sessionStore";
import { type ColorScheme, ColorSchemeContext, fontAssets } from "@/theme";

export function App({ services }: { services: Services }): ReactElement {
  const isReady = useStartup(services);
  const colorScheme = usePreferredColorScheme(services);
  const userId = useSessionStore((state) => state.user?.id);
  return (
    <ServicesContext value={services}>
      <ColorSchemeContext value={colorScheme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <CrashBoundary>
            <GestureHandlerRootView>
              <KeyboardProvider>
                {isReady && <AccountScope key={userId} />}
              </KeyboardProvider>
            </GestureHandlerRootView>
          </CrashBoundary>
        </SafeAreaProvider>
        <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      </ColorSchemeContext>
    </ServicesContext>
  );
}

/** Mounted anew for each user, so that no screen or cached response outlives its account. */
function AccountScope(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => closeAllOverlays, []);
  return (
    <QueryClientProvider client={queryClient}>
      <RootNavigator />
    </QueryClientProvider>
  );
}

function createQueryClient(): QueryClient {
  // Screens show a failure at once, with their own retry button.
  const options = { retry: false, networkMode: "always" } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, refetchOnReconnect: true },
      mutations: options,
    },
  });
}

/** Loads the fonts, the preferences and the session, and returns whether all are ready. */
function useStartup(services: Services): boolean {
  // After a font error the system font takes over.
  const [hasLoadedFonts, fontError] = useFonts(fontAssets);
  const hasLoadedPreferences = usePreferenceStore((state) => state.hasLoaded);
  const hasLoadedSession = useSessionStore(
    (state) => state.status !== "loading",
  );
  const isReady =
    (hasLoadedFonts || fontError !== null) &&
    hasLoadedPreferences &&
    hasLoadedSession;

  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      services.connectivity.subscribe(setOnline),
    );
    focusManager.setEventListener((setFocused) =>
      services.appState.subscribe(setFocused),
    );
    const stopApp = startApp(services);
    runAndReportError(loadPreferences);
    return stopApp;
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}

function usePreferredColorScheme(services: Services): ColorScheme {
  const appearance = usePreferenceStore((state) => state.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  useEffect(
    () => services.setNativeAppearance(appearance),
    [services, appearance],
  );
  return appearance === "system" ? systemScheme : appearance;
}
