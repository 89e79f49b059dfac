import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { AccountRouteParams } from "./accountScreens";
import type { AuthRouteParams } from "./authScreens";
import type { CardRouteParams } from "./cardScreens";
import type { CaseRouteParams } from "./caseScreens";
import type { LibraryRouteParams } from "./libraryScreens";
import type { TransferRouteParams } from "./transferScreens";

export type TabRouteParams = {
  Cards: undefined;
  Schedule: { dayKey?: string } | undefined;
  Library: undefined;
  Account: undefined;
};

export type RootRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  PrivacyNotice: undefined;
} & AuthRouteParams &
  CardRouteParams &
  CaseRouteParams &
  LibraryRouteParams &
  AccountRouteParams &
  TransferRouteParams;

export type RootScreenProps<Name extends keyof RootRouteParams> =
  NativeStackScreenProps<RootRouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRouteParams {}
  }
}
