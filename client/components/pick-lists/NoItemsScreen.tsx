import type { ReactElement } from "react";

import { EmptyView } from "@/components/EmptyView";
import { GoBackButton } from "@/components/GoBackButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";

interface NoItemsScreenProps {
  screenTitle: string;
  message: string;
}

/** The whole screen for a list whose items went away while it was open. */
export function NoItemsScreen({
  screenTitle,
  message,
}: NoItemsScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={screenTitle} />
      <ScreenScrollView>
        <EmptyView icon="list-checks" title="No items" message={message}>
          <GoBackButton />
        </EmptyView>
      </ScreenScrollView>
    </Screen>
  );
}
