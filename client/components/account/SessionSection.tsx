import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { formatCount } from "@/lib/formatCount";
import { requestConfirmation } from "@/stores/overlayStore";
import { signOut } from "@/stores/sessionStore";
import { useSyncStore } from "@/stores/syncStore";

export function SessionSection({ email }: { email: string }): ReactElement {
  const navigation = useNavigation();
  const requestSignOut = useExclusiveAction(signOutAfterConfirmation);
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="log-out" color="textMuted" />}
        title="Sign out"
        subtitle={email}
        onPress={requestSignOut}
      />
      <ListRow
        leading={<IconTile icon="user-x" color="danger" />}
        title="Delete account"
        titleColor="danger"
        hasChevron
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </ListGroup>
  );
}

async function signOutAfterConfirmation(): Promise<void> {
  const { pendingCount, rejections } = useSyncStore.getState();
  const isConfirmed = await requestConfirmation({
    title: "Sign out?",
    message: getSignOutMessage(pendingCount + rejections.length),
    confirmLabel: "Sign out",
  });
  if (isConfirmed) await signOut();
}

function getSignOutMessage(unsyncedCount: number): string {
  const message =
    "Your synced cards and cases leave this phone and come back when you sign in. Case reminders stop until then.";
  if (unsyncedCount === 0) return message;
  const subject = formatCount(
    unsyncedCount,
    "change hasn’t synced yet. It stays",
    "changes haven’t synced yet. They stay",
  );
  return `${subject} on this phone until you sign in here again.\n\n${message}`;
}
