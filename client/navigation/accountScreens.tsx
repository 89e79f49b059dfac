import { RootStack } from "./rootStack";

export type AccountRouteParams = Record<never, never>;

export const accountScreens = <RootStack.Group>{null}</RootStack.Group>;
