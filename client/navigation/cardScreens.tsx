import { RootStack } from "./rootStack";

export type CardRouteParams = {
  CardDetail: { cardId: string };
  /** Without `cardId` it creates a card. */
  CardEditor: { cardId?: string } | undefined;
  RecentlyDeleted: undefined;
};

export const cardScreens = <RootStack.Group>{null}</RootStack.Group>;
