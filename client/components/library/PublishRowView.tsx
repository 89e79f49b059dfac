import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListGroupCell } from "@/components/ListGroup";
import { SectionTitle } from "@/components/SectionTitle";
import type { TemplateDraftActions } from "@/hooks/useTemplateDraft";
import type { PublishRow } from "@/lib/templates/publishRows";
import type { PublicEntry } from "@/lib/templates/templateDraft";
import { spacing } from "@/theme";

import { NameMatchPanel } from "./NameMatchPanel";
import { PublicEntryRow } from "./PublicEntryRow";

interface PublishRowViewProps {
  row: PublishRow;
  actions: TemplateDraftActions;
  onEditEntry: (entry: PublicEntry) => void;
}

export function PublishRowView({
  row,
  actions,
  onEditEntry,
}: PublishRowViewProps): ReactElement {
  switch (row.type) {
    case "match":
      return (
        <NameMatchPanel
          match={row.match}
          onDecide={(decision) => actions.decideMatches([row.match], decision)}
        />
      );
    case "heading":
      return (
        <View style={styles.heading}>
          <SectionTitle variant="overline" title={row.title} />
        </View>
      );
    case "entry":
      return (
        <ListGroupCell isFirst={row.isFirst} isLast={row.isLast}>
          <PublicEntryRow
            entry={row.entry}
            onPress={() => onEditEntry(row.entry)}
          />
        </ListGroupCell>
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
