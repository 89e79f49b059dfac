import type { ReactElement } from "react";

import { RejectionRow } from "@/components/account/RejectionRow";
import { SyncSummaryRow } from "@/components/account/SyncSummaryRow";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SectionTitle } from "@/components/SectionTitle";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDateFormat } from "@/hooks/useDateFormat";
import { formatCount } from "@/lib/formatCount";
import type { RootScreenProps } from "@/navigation/types";
import { getErrorMessage } from "@/stores/errorMessages";
import { showErrorToast, showToast } from "@/stores/overlayStore";
import { useSessionStore } from "@/stores/sessionStore";
import { syncNow, useSyncStore } from "@/stores/syncStore";

// Later rejections move up as these are corrected.
const MAX_VISIBLE_REJECTIONS = 50;

export function SyncStatusScreen({
  navigation,
}: RootScreenProps<"SyncStatus">): ReactElement {
  const { formatDateTime } = useDateFormat();
  const isSessionExpired = useSessionStore(
    (state) => state.status === "expired",
  );
  const {
    isOnline,
    hasFailed,
    lastError,
    lastSyncedAt,
    pendingCount,
    unreadableCount,
  } = useSyncStore();
  const sync = useAsyncAction(syncAndReportResult);
  return (
    <Screen>
      <ScreenHeader title="Sync" />
      <ScreenScrollView tabIndex={0}>
        <ListGroup>
          <SyncSummaryRow />
        </ListGroup>
        {unreadableCount > 0 && (
          <Banner
            tone="warning"
            title="Some cards or cases may be missing"
            message="Nothing has been overwritten. Restart the app to read them again."
          />
        )}
        <RejectionList />
        <ListGroup>
          <ListRow
            title="Last synced"
            subtitle={
              lastSyncedAt === null ? "Not yet" : formatDateTime(lastSyncedAt)
            }
          />
          <ListRow
            title="Waiting to send"
            subtitle={
              pendingCount === 0
                ? "Nothing"
                : formatCount(pendingCount, "change")
            }
          />
          {hasFailed && isOnline && (
            <ListRow
              title="Last attempt"
              subtitle={getErrorMessage(lastError)}
            />
          )}
        </ListGroup>
        <AppText variant="detail" color="textMuted">
          Every change is saved on this phone first, and is sent on its own
          whenever there’s a signal.
        </AppText>
      </ScreenScrollView>
      <BottomBar>
        {isSessionExpired ? (
          <Button
            label="Sign in"
            onPress={() => navigation.navigate("SignIn")}
          />
        ) : (
          <Button
            icon="refresh-cw"
            label="Sync now"
            isLoading={sync.isRunning}
            onPress={sync.runAction}
          />
        )}
      </BottomBar>
    </Screen>
  );
}

function RejectionList(): ReactElement | null {
  const rejections = useSyncStore((state) => state.rejections);
  if (rejections.length === 0) return null;
  return (
    <>
      <SectionTitle
        variant="heading"
        title="Open and correct these"
        detail={formatCount(rejections.length, "change")}
      />
      <ListGroup>
        {rejections.slice(0, MAX_VISIBLE_REJECTIONS).map((rejection) => (
          <RejectionRow key={rejection.id} rejection={rejection} />
        ))}
      </ListGroup>
    </>
  );
}

async function syncAndReportResult(): Promise<void> {
  await syncNow();
  const { hasFailed, lastError } = useSyncStore.getState();
  if (hasFailed) showErrorToast(lastError);
  else showToast({ message: "Sync finished" });
}
