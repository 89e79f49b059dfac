import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SectionTitle } from "@/components/SectionTitle";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { formatCount } from "@/lib/formatCount";
import type { RootScreenProps } from "@/navigation/types";
import { requestConfirmation } from "@/stores/overlayStore";
import { deleteAccount, useSessionStore } from "@/stores/sessionStore";
import { useSyncStore } from "@/stores/syncStore";

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<"DeleteAccount">): ReactElement {
  const { user, memberships } = useSessionStore();
  const { cardsLabel, casesLabel } = useOwnedRecordLabels(user?.id);
  const ownedTeamNames = memberships
    .filter(({ role }) => role === "owner")
    .map(({ teamName }) => teamName);

  const deletion = useAsyncAction(deleteAccount);
  const confirmation = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Delete your account?",
      message: `${user?.email} is deleted for good, with its ${cardsLabel.toLowerCase()}, ${casesLabel.toLowerCase()} and any templates you published.`,
      confirmLabel: "Delete everything",
      cancelLabel: "Keep my account",
      isDestructive: true,
    });
    if (isConfirmed) deletion.runAction();
  });

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <ScreenScrollView>
        <Banner
          tone="warning"
          title="This can’t be undone"
          message="Save a copy of your cards and case log if you may need them."
          action={{
            label: "Export first",
            onPress: () => navigation.navigate("ImportExport"),
          }}
        />
        <SectionTitle variant="overline" title="What is deleted" />
        <ListGroup>
          <ListRow
            leading={<IconTile icon="layers" color="danger" />}
            title={cardsLabel}
            subtitle="Including those you shared with a team."
          />
          <ListRow
            leading={<IconTile icon="calendar-days" color="danger" />}
            title={casesLabel}
            subtitle="Your schedule and your whole case log."
          />
          {ownedTeamNames.length > 0 && (
            <ListRow
              leading={<IconTile icon="users" color="danger" />}
              title={ownedTeamNames.join(", ")}
              subtitle="Teams you own end. Members keep their own cards."
            />
          )}
          <ListRow
            leading={<IconTile icon="library" color="danger" />}
            title="Your templates"
            subtitle="Copies that others downloaded stay theirs."
          />
          <ListRow
            leading={<IconTile icon="user-x" color="danger" />}
            title="Your profile and plan"
            subtitle="You’re signed out everywhere, and this phone is cleared."
          />
        </ListGroup>
      </ScreenScrollView>
      <BottomBar>
        <Button
          variant="danger"
          label="Delete my account"
          isLoading={deletion.isRunning}
          onPress={confirmation.runAction}
        />
      </BottomBar>
    </Screen>
  );
}

/** The labels have no count until the device holds every record, since it would be too low. */
function useOwnedRecordLabels(userId: string | undefined): {
  cardsLabel: string;
  casesLabel: string;
} {
  const { cards, cases, hasLoadedCases } = useScreenRecords((state) => state);
  const hasSynced = useSyncStore((state) => state.hasCompletedFirstSync);
  if (!hasSynced || !hasLoadedCases)
    return { cardsLabel: "Cards", casesLabel: "Cases" };
  return {
    cardsLabel: formatCount(countOwnedRecords(cards.values(), userId), "card"),
    casesLabel: formatCount(countOwnedRecords(cases.values(), userId), "case"),
  };
}

function countOwnedRecords(
  records: Iterable<{ ownerId: string; deletedAt: string | null }>,
  userId: string | undefined,
): number {
  return [...records].filter(
    ({ ownerId, deletedAt }) => ownerId === userId && deletedAt === null,
  ).length;
}
