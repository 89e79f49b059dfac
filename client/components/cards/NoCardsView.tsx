import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { SkeletonList } from "@/components/SkeletonList";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { syncNow, useSyncStore } from "@/stores/syncStore";

import { FirstSyncBanner } from "./FirstSyncBanner";

/** Says "No cards yet" only once the phone and the server have both been read. */
export function NoCardsView(): ReactElement {
  const navigation = useNavigation();
  const hasLoadedCards = useScreenRecords((state) => state.hasLoadedCards);
  const hasCompletedFirstSync = useSyncStore(
    (state) => state.hasCompletedFirstSync,
  );
  const isUnreachable = useSyncStore(
    (state) => state.hasFailed || !state.isOnline,
  );
  const retry = useAsyncAction(syncNow);
  const newCardButton = (
    <Button
      icon="plus"
      label="New card"
      onPress={() => navigation.navigate("CardEditor")}
    />
  );

  if (!hasLoadedCards) return <SkeletonList label="Loading cards" />;
  if (hasCompletedFirstSync) {
    return (
      <EmptyView
        title="No cards yet"
        message="Write down a surgeon’s setup once and have it ready for every case."
      >
        {newCardButton}
        <Button
          variant="secondary"
          label="Import a spreadsheet"
          onPress={() => navigation.navigate("ImportCards")}
        />
      </EmptyView>
    );
  }
  if (isUnreachable) {
    return (
      <EmptyView
        icon="cloud-off"
        title="Waiting for a connection"
        message="Cards in your account arrive once you’re connected. You can write a new one now."
      >
        {newCardButton}
        <Button
          variant="secondary"
          label="Try again"
          isLoading={retry.isRunning}
          onPress={retry.runAction}
        />
      </EmptyView>
    );
  }
  return (
    <>
      <FirstSyncBanner />
      <SkeletonList label="Loading cards" />
    </>
  );
}
