import { type ReactElement, type ReactNode, useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { Banner } from "@/components/Banner";
import { EmptyView } from "@/components/EmptyView";
import { JumpBar } from "@/components/JumpBar";
import { SectionTitle } from "@/components/SectionTitle";
import { getSpecialtyStyle } from "@/components/specialtyStyle";
import { StatTiles } from "@/components/StatTiles";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useCanMountOffscreen, useHasPainted } from "@/hooks/useMountStages";
import { HEADER_KEY, useSectionJump } from "@/hooks/useSectionJump";
import { listFilledFields } from "@/lib/cards/cardLabels";
import type { CardContent } from "@/lib/cards/cardSchema";
import { spacing } from "@/theme";

import { buildCardSections } from "./cardSections";

const JUMP_BAR_INDICES = [1];
// A longer title is set smaller, so that the alert stays in view.
const MAX_LARGE_TITLE_LENGTH = 48;
const VIEWPORT_SECTION_COUNT = 2;

interface CardSummaryProps {
  card: CardContent;
  subtitle: string;
  /** Shown after the specialty. */
  badges?: ReactNode;
  /** Banners shown under the alert. */
  notices?: ReactNode;
}

interface CardContentViewProps extends CardSummaryProps {
  footer?: ReactNode;
  onPressItem?: (itemId: string) => void;
}

/** The scrolling read view of a card or a template. */
export function CardContentView({
  footer,
  onPressItem,
  ...summaryProps
}: CardContentViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const hasPainted = useHasPainted();
  const canMountOffscreen = useCanMountOffscreen();
  const { positionNotes, skinPreparation, items, steps, notes } =
    summaryProps.card;
  const sections = useMemo(
    () =>
      buildCardSections(
        { positionNotes, skinPreparation, items, steps, notes },
        onPressItem,
      ),
    [positionNotes, skinPreparation, items, steps, notes, onPressItem],
  );
  const sectionTitles = useMemo(
    () => sections.map((section) => section.title),
    [sections],
  );
  const {
    activeKey,
    jumpToSection,
    registerScrollView,
    recordHeight,
    handleScroll,
  } = useSectionJump(sectionTitles);
  const renderedSections = canMountOffscreen
    ? sections
    : sections.slice(0, hasPainted ? VIEWPORT_SECTION_COUNT : 0);

  return (
    <ScrollView
      ref={registerScrollView}
      onScroll={handleScroll}
      scrollEventThrottle={32}
      stickyHeaderIndices={JUMP_BAR_INDICES}
      contentContainerStyle={{ paddingBottom }}
    >
      <View onLayout={(event) => recordHeight(HEADER_KEY, event)}>
        <CardSummary {...summaryProps} />
      </View>
      <View>
        {hasPainted && sections.length > 1 && (
          <JumpBar
            sectionTitles={sectionTitles}
            activeTitle={activeKey}
            onJump={jumpToSection}
          />
        )}
      </View>
      {renderedSections.map(({ title, detail, content }) => (
        <View
          key={title}
          onLayout={(event) => recordHeight(title, event)}
          style={styles.section}
        >
          <SectionTitle title={title} detail={detail} />
          {content}
        </View>
      ))}
      {sections.length === 0 && (
        <EmptyView
          title="No items or steps yet"
          message="Supplies, medications and steps appear here once they are added."
        />
      )}
      {canMountOffscreen && <View style={styles.section}>{footer}</View>}
    </ScrollView>
  );
}

function CardSummary({
  card,
  subtitle,
  badges,
  notices,
}: CardSummaryProps): ReactElement {
  const tiles = listFilledFields(card, ["gloveSize", "hand", "music"]);
  return (
    <View style={styles.summary}>
      <BadgeRow>
        {card.specialty !== null && (
          <Badge
            label={card.specialty}
            color={getSpecialtyStyle(card.specialty).color}
          />
        )}
        {badges}
      </BadgeRow>
      <View style={styles.title}>
        <AppText
          role="heading"
          variant={
            card.procedure.length > MAX_LARGE_TITLE_LENGTH ? "figure" : "title"
          }
        >
          {card.procedure}
        </AppText>
        <AppText color="textMuted">{subtitle}</AppText>
      </View>
      {card.alertText !== null && (
        <Banner tone="warning" title={card.alertText} />
      )}
      {notices}
      {tiles.length > 0 && <StatTiles tiles={tiles} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { gap: spacing.xs },
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
