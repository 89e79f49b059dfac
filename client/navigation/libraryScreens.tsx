import { RootStack } from "./rootStack";

export type LibraryRouteParams = Record<never, never>;

export const libraryScreens = <RootStack.Group>{null}</RootStack.Group>;
