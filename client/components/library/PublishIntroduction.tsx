import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CheckRow } from "@/components/CheckRow";
import { ListGroup } from "@/components/ListGroup";
import { SectionTitle } from "@/components/SectionTitle";
import type { TemplateDraftActions } from "@/hooks/useTemplateDraft";
import { formatCount } from "@/lib/formatCount";
import {
  listNameMatches,
  type PublicEntry,
  type TemplateDraft,
} from "@/lib/templates/templateDraft";
import { NOTES_ENTRY_KEY } from "@/lib/templates/templateEntries";
import { spacing } from "@/theme";

interface DraftProps {
  entries: readonly PublicEntry[];
  actions: TemplateDraftActions;
}

interface ExclusionProps {
  exclusions: TemplateDraft["exclusions"];
  actions: TemplateDraftActions;
}

/** The top of the publish preview: what becomes public, and the state of the name review. */
export function PublishIntroduction({
  entries,
  actions,
  hasNotes,
  exclusions,
}: DraftProps & ExclusionProps & { hasNotes: boolean }): ReactElement {
  const areNotesIncluded = entries.some(({ key }) => key === NOTES_ENTRY_KEY);
  return (
    <View style={styles.container}>
      <Banner
        tone="info"
        icon="globe"
        title="Everything below becomes public"
        message="Tap a line to edit it or leave it out. The Surgeon and Facility fields stay private."
      />
      {hasNotes && (
        <ListGroup>
          <CheckRow
            title="Include general notes"
            subtitle="Check them for personal details."
            isChecked={areNotesIncluded}
            onToggle={() =>
              actions.setIsIncluded(NOTES_ENTRY_KEY, !areNotesIncluded)
            }
          />
        </ListGroup>
      )}
      <RestoreEntriesButton exclusions={exclusions} actions={actions} />
      <NameReviewHeading entries={entries} actions={actions} />
    </View>
  );
}

function RestoreEntriesButton({
  exclusions,
  actions,
}: ExclusionProps): ReactElement | null {
  const entryKeys = Object.keys(exclusions).filter(
    (key) => exclusions[key] && key !== NOTES_ENTRY_KEY,
  );
  if (entryKeys.length === 0) return null;
  return (
    <Button
      variant="secondary"
      label={`Put back ${formatCount(entryKeys.length, "left-out line")}`}
      onPress={() =>
        entryKeys.forEach((key) => actions.setIsIncluded(key, true))
      }
    />
  );
}

function NameReviewHeading({
  entries,
  actions,
}: DraftProps): ReactElement | null {
  const matches = listNameMatches(entries);
  if (matches.length === 0) return null;
  const undecidedMatches = matches.filter(({ decision }) => decision === null);
  const decidedCount = matches.length - undecidedMatches.length;
  return (
    <View style={styles.review}>
      <SectionTitle
        variant="heading"
        title="The surgeon’s name"
        detail={`${decidedCount} of ${matches.length} reviewed`}
      />
      <AppText variant="detail" color="textMuted">
        Replace it where it means the surgeon. Keep it where it names a thing,
        like a Kelly clamp.
      </AppText>
      {matches.length > 1 && (
        <Button
          variant="secondary"
          label={decidedCount === 0 ? "Replace all" : "Replace the rest"}
          isDisabled={undecidedMatches.length === 0}
          onPress={() => actions.decideMatches(undecidedMatches, "replace")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.xs },
  review: { gap: spacing.sm, paddingBottom: spacing.sm },
});
