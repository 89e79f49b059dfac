import { CodeEntryScreen } from "@/screens/auth/CodeEntryScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";

import { RootStack } from "./rootStack";

export type AuthRouteParams = {
  SignIn: undefined;
  CodeEntry: { email: string };
};

export const authScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </RootStack.Group>
);
