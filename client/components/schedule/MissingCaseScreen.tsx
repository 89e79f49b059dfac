import type { ReactElement } from "react";

import { EmptyView } from "@/components/EmptyView";
import { GoBackButton } from "@/components/GoBackButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SkeletonList } from "@/components/SkeletonList";
import { useIsLoadingCases } from "@/hooks/useCaseRecords";

/** The whole screen for a route whose case is still loading or no longer exists. */
export function MissingCaseScreen(): ReactElement {
  const isLoading = useIsLoadingCases();
  return (
    <Screen>
      <ScreenHeader title="Case" />
      <ScreenScrollView>
        {isLoading ? (
          <SkeletonList label="Loading case" />
        ) : (
          <EmptyView
            icon="calendar-x"
            title="Case deleted"
            message="This case is no longer in your schedule or log."
          >
            <GoBackButton />
          </EmptyView>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
