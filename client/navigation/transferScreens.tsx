import type { CardContent } from "@/lib/cards/cardSchema";
import { ImportCardPreviewScreen } from "@/screens/import-export/ImportCardPreviewScreen";
import { ImportCardsScreen } from "@/screens/import-export/ImportCardsScreen";
import { ImportExportScreen } from "@/screens/import-export/ImportExportScreen";

import { RootStack } from "./rootStack";

export type TransferRouteParams = {
  ImportExport: undefined;
  ImportCards: undefined;
  ImportCardPreview: { content: CardContent };
};

export const transferScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ImportExport" component={ImportExportScreen} />
    <RootStack.Screen name="ImportCards" component={ImportCardsScreen} />
    <RootStack.Screen
      name="ImportCardPreview"
      component={ImportCardPreviewScreen}
    />
  </RootStack.Group>
);
