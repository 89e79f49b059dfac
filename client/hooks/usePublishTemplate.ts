import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { publishTemplate } from "@/api/templates";
import type { TemplateContent } from "@/lib/templates/templateSchema";
import { showToast } from "@/stores/overlayStore";
import { getApiClient } from "@/stores/sessionStore";
import { syncNow } from "@/stores/syncStore";

import { useAsyncAction } from "./useAsyncAction";
import { useLeaveGuard } from "./useLeaveGuard";
import { usePaidAction } from "./usePaidAction";
import { useServices } from "./useServices";
import { useTemplateInvalidation } from "./useTemplates";

interface TemplatePublication {
  isRunning: boolean;
  /** Publishes `content`, then replaces the screen with the template's preview. */
  runAction: (content: TemplateContent) => void;
}

/** Until the template is published, leaving with `hasChanges` asks first. */
export function usePublishTemplate(
  sourceCardId: string,
  hasChanges: boolean,
): TemplatePublication {
  const navigation = useNavigation();
  const { createId, haptics } = useServices();
  const runPaidAction = usePaidAction();
  const invalidateTemplates = useTemplateInvalidation();
  const allowLeave = useLeaveGuard({
    hasChanges,
    message:
      "Your edits to this template will be lost. The card itself stays as it is.",
  });
  // One id for every attempt, so that a retry after a lost response makes no second template.
  const [templateId] = useState(createId);

  async function sendTemplate(content: TemplateContent): Promise<void> {
    // The server authorizes against the source card, which may still be queued.
    await syncNow();
    await publishTemplate(getApiClient(), {
      id: templateId,
      sourceCardId,
      ...content,
    });
    invalidateTemplates();
    haptics.playSuccess();
    showToast({ message: "Published to the library" });
    allowLeave();
    if (navigation.isFocused()) {
      navigation.dispatch(
        StackActions.replace("TemplatePreview", { templateId }),
      );
    }
  }

  return useAsyncAction((content: TemplateContent) =>
    runPaidAction("publish-template", () => sendTemplate(content)),
  );
}
