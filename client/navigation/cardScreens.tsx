import type { CardItem } from "@/lib/cards/cardSchema";
import { CardConflictScreen } from "@/screens/cards/CardConflictScreen";
import { CardDetailScreen } from "@/screens/cards/CardDetailScreen";
import { CardEditorScreen } from "@/screens/cards/CardEditorScreen";
import { RecentlyDeletedScreen } from "@/screens/cards/RecentlyDeletedScreen";
import { ReplaceItemScreen } from "@/screens/cards/ReplaceItemScreen";

import { RootStack } from "./rootStack";

export type CardRouteParams = {
  CardDetail: { cardId: string };
  /** Without `cardId` it creates a card. */
  CardEditor: { cardId?: string } | undefined;
  CardConflict: { copyId: string };
  ReplaceItem: { item: CardItem };
  RecentlyDeleted: undefined;
};

export const cardScreens = (
  <RootStack.Group>
    <RootStack.Screen name="CardDetail" component={CardDetailScreen} />
    <RootStack.Screen name="CardEditor" component={CardEditorScreen} />
    <RootStack.Screen name="CardConflict" component={CardConflictScreen} />
    <RootStack.Screen name="ReplaceItem" component={ReplaceItemScreen} />
    <RootStack.Screen
      name="RecentlyDeleted"
      component={RecentlyDeletedScreen}
    />
  </RootStack.Group>
);
