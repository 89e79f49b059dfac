import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { runAndReportError } from "@/stores/overlayStore";
import {
  acknowledgeNotice,
  useHasAcknowledgedNotice,
} from "@/stores/preferenceStore";
import { useSessionStore } from "@/stores/sessionStore";

/** Shown once after the first sign-in, and again from Account on request. */
export function PrivacyNoticeScreen(): ReactElement {
  const userId = useSessionStore((state) => state.user?.id);
  const hasAcknowledged = useHasAcknowledgedNotice();
  return (
    <Screen>
      {hasAcknowledged && <ScreenHeader title="Privacy" />}
      <ScreenScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View>
          <EmptyView
            icon="shield-check"
            title="No patient information"
            message="Scrubset is for setups and times. Never type or dictate a patient’s name, birth date or record number."
          />
        </View>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="eye-off" />}
            title="Your text is not scanned"
            subtitle="It is kept on this phone and in your own account."
          />
          <ListRow
            leading={<IconTile icon="share-2" />}
            title="You decide what leaves"
            subtitle="Others see it only when you share, publish, print or export."
          />
          <ListRow
            leading={<IconTile icon="mic" />}
            title="Dictation stays on the phone"
            subtitle="Your voice is never sent anywhere."
          />
        </ListGroup>
      </ScreenScrollView>
      {!hasAcknowledged && userId !== undefined && (
        <BottomBar>
          <Button
            label="I understand"
            onPress={() => runAndReportError(() => acknowledgeNotice(userId))}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: "center" } });
