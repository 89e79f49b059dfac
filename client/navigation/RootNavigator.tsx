import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { OverlayHost } from "@/components/overlays/OverlayHost";
import { PrivacyNoticeScreen } from "@/screens/auth/PrivacyNoticeScreen";
import { useHasAcknowledgedNotice } from "@/stores/preferenceStore";
import { useSessionStore } from "@/stores/sessionStore";
import { useActiveColorScheme, useColors } from "@/theme";

import { accountScreens } from "./accountScreens";
import { authScreens } from "./authScreens";
import { cardScreens } from "./cardScreens";
import { caseScreens } from "./caseScreens";
import { libraryScreens } from "./libraryScreens";
import { RootStack } from "./rootStack";
import { TabNavigator } from "./TabNavigator";
import { transferScreens } from "./transferScreens";

/** One stack over the tabs. An expired session keeps its screens, with sign-in pushed on top. */
export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? "none" : "default";
  const status = useSessionStore((state) => state.status);
  const hasAcknowledgedNotice = useHasAcknowledgedNotice();
  const hasAccount = status !== "signedOut";

  useEffect(() => {
    if (isReady && status === "expired") navigationRef.navigate("SignIn");
  }, [isReady, status, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <RootStack.Navigator screenOptions={{ headerShown: false, animation }}>
          {hasAccount && hasAcknowledgedNotice && (
            <>
              <RootStack.Screen name="Tabs" component={TabNavigator} />
              {cardScreens}
              {caseScreens}
              {libraryScreens}
              {accountScreens}
              {transferScreens}
            </>
          )}
          {hasAccount && (
            <RootStack.Screen
              name="PrivacyNotice"
              component={PrivacyNoticeScreen}
              // A new key removes the route, which reveals the tabs.
              navigationKey={hasAcknowledgedNotice ? "reference" : "required"}
            />
          )}
          {status !== "signedIn" && authScreens}
        </RootStack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    ...DefaultTheme,
    dark: useActiveColorScheme() === "dark",
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
