import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ChipBar } from "@/components/ChipBar";
import { ListGroupCell } from "@/components/ListGroup";
import { VirtualList } from "@/components/VirtualList";
import type { CardSelection } from "@/lib/import/cardSelection";
import type { ImportPreview, PreviewCard } from "@/lib/import/importPreview";
import type { ImportProblem } from "@/lib/import/importProblems";
import { spacing } from "@/theme";

import { PreviewCardRow, ProblemRow } from "./PreviewRows";

type PreviewTab = "cards" | "problems";

interface PreviewListProps {
  preview: ImportPreview;
  selection: CardSelection;
  onToggleCard: (index: number) => void;
  /** Notices above the list. */
  children: ReactNode;
}

/** The cards or the problems of an import. It opens on the problems if there are any. */
export function PreviewList({
  preview,
  selection,
  onToggleCard,
  children,
}: PreviewListProps): ReactElement {
  const [tab, setTab] = useState<PreviewTab>(
    preview.problems.length > 0 ? "problems" : "cards",
  );
  const rows: readonly (PreviewCard | ImportProblem)[] = preview[tab];

  return (
    <VirtualList
      data={rows}
      getItemType={() => tab}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <PreviewTabs preview={preview} value={tab} onChange={setTab} />
        </View>
      }
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {"content" in item ? (
            <PreviewCardRow
              card={item}
              isSelected={selection[index] === true}
              onToggle={() => onToggleCard(index)}
            />
          ) : (
            <ProblemRow problem={item} />
          )}
        </ListGroupCell>
      )}
    />
  );
}

interface PreviewTabsProps {
  preview: ImportPreview;
  value: PreviewTab;
  onChange: (tab: PreviewTab) => void;
}

function PreviewTabs({
  preview: { cards, problems },
  ...chipBarProps
}: PreviewTabsProps): ReactElement | null {
  if (problems.length === 0) {
    return cards.length > 0 ? (
      <AppText color="textMuted">
        No problems found. Nothing is saved until you import.
      </AppText>
    ) : null;
  }
  const options = [
    { label: `Cards ${cards.length}`, value: "cards" },
    { label: `Problems ${problems.length}`, value: "problems" },
  ] as const;
  return <ChipBar label="Show" options={options} {...chipBarProps} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
