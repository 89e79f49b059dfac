import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { CardContentView } from "@/components/cards/CardContentView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { NO_SURGEON_LABEL } from "@/lib/cards/cardLabels";
import type { RootScreenProps } from "@/navigation/types";

export function ImportCardPreviewScreen({
  route,
}: RootScreenProps<"ImportCardPreview">): ReactElement {
  const { content } = route.params;
  return (
    <Screen>
      <ScreenHeader title="Card preview" />
      <CardContentView
        card={content}
        subtitle={content.surgeonName ?? NO_SURGEON_LABEL}
        badges={<Badge label="Not imported yet" />}
      />
    </Screen>
  );
}
