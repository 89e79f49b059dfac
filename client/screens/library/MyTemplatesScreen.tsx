import type { ReactElement } from "react";

import { NoTemplatesView } from "@/components/library/NoTemplatesView";
import { TemplateList } from "@/components/library/TemplateList";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function MyTemplatesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="My templates" />
      <TemplateList
        query={{ mine: true }}
        heading="In the public library"
        emptyView={<NoTemplatesView title="Nothing published yet" />}
      />
    </Screen>
  );
}
