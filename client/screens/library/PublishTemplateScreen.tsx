import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { MissingCardScreen } from "@/components/cards/MissingCardScreen";
import { EntrySheet } from "@/components/library/EntrySheet";
import { PublishIntroduction } from "@/components/library/PublishIntroduction";
import { PublishRowView } from "@/components/library/PublishRowView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { VirtualList } from "@/components/VirtualList";
import { useCard } from "@/hooks/useCard";
import { usePublishTemplate } from "@/hooks/usePublishTemplate";
import { useTemplateDraft } from "@/hooks/useTemplateDraft";
import type { Card } from "@/lib/cards/cardSchema";
import { getEntryError } from "@/lib/templates/entryForm";
import { buildPublishRows, type PublishRow } from "@/lib/templates/publishRows";
import { buildTemplateContent } from "@/lib/templates/templateContent";
import {
  INITIAL_TEMPLATE_DRAFT,
  listPublicEntries,
  type PublicEntry,
} from "@/lib/templates/templateDraft";
import type { RootScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/overlayStore";
import { spacing } from "@/theme";

export function PublishTemplateScreen({
  route,
}: RootScreenProps<"PublishTemplate">): ReactElement {
  // A snapshot, so that an edit that syncs in meanwhile cannot publish unreviewed text.
  const [card] = useState(useCard(route.params.cardId));
  return card ? <PublishPreview card={card} /> : <MissingCardScreen />;
}

function PublishPreview({ card }: { card: Card }): ReactElement {
  const [draft, actions] = useTemplateDraft();
  const [editedEntry, setEditedEntry] = useState<PublicEntry | null>(null);
  const listRef = useRef<FlashListRef<PublishRow>>(null);
  const publication = usePublishTemplate(
    card.id,
    draft !== INITIAL_TEMPLATE_DRAFT,
  );
  const entries = listPublicEntries(card, draft);
  const rows = buildPublishRows(entries);

  function submitTemplate(): void {
    const undecidedIndex = rows.findIndex(
      (row) => row.type === "match" && row.match.decision === null,
    );
    const invalidEntry = entries.find(getEntryError);
    if (undecidedIndex >= 0) {
      void listRef.current?.scrollToIndex({
        index: undecidedIndex,
        viewPosition: 0.3,
      });
      showToast({
        message: "Choose Replace or Keep for each name first.",
        isError: true,
      });
    } else if (invalidEntry) {
      setEditedEntry(invalidEntry);
    } else {
      publication.runAction(buildTemplateContent(card, entries));
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Publish template" />
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <PublishRowView
            row={item}
            actions={actions}
            onEditEntry={setEditedEntry}
          />
        )}
        ListHeaderComponent={
          <PublishIntroduction
            entries={entries}
            actions={actions}
            exclusions={draft.exclusions}
            hasNotes={card.notes !== ""}
          />
        }
        contentContainerStyle={styles.content}
      />
      <BottomBar>
        <Button
          icon="globe"
          label="Publish"
          isLoading={publication.isRunning}
          onPress={submitTemplate}
        />
      </BottomBar>
      {editedEntry && (
        <EntrySheet
          entry={editedEntry}
          actions={actions}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
