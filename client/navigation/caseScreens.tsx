import { RootStack } from "./rootStack";

export type CaseRouteParams = Record<never, never>;

export const caseScreens = <RootStack.Group>{null}</RootStack.Group>;
