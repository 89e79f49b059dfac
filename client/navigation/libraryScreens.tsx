import { MyTemplatesScreen } from "@/screens/library/MyTemplatesScreen";
import { PublishTemplateScreen } from "@/screens/library/PublishTemplateScreen";
import { TemplatePreviewScreen } from "@/screens/library/TemplatePreviewScreen";

import { RootStack } from "./rootStack";

export type LibraryRouteParams = {
  MyTemplates: undefined;
  PublishTemplate: { cardId: string };
  TemplatePreview: { templateId: string };
};

export const libraryScreens = (
  <RootStack.Group>
    <RootStack.Screen name="MyTemplates" component={MyTemplatesScreen} />
    <RootStack.Screen
      name="PublishTemplate"
      component={PublishTemplateScreen}
    />
    <RootStack.Screen
      name="TemplatePreview"
      component={TemplatePreviewScreen}
    />
  </RootStack.Group>
);
