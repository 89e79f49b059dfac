import type { ReactElement } from "react";

import { BrandMark } from "@/components/BrandMark";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";

export function CardListScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Cards" leading={<BrandMark size={36} />} />
    </Screen>
  );
}
