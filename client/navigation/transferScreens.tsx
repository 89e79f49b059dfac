import { RootStack } from "./rootStack";

export type TransferRouteParams = Record<never, never>;

export const transferScreens = <RootStack.Group>{null}</RootStack.Group>;
