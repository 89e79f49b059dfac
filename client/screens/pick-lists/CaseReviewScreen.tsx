import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { CheckRow } from "@/components/CheckRow";
import { GroupedList } from "@/components/GroupedList";
import { NoItemsScreen } from "@/components/pick-lists/NoItemsScreen";
import { MissingCaseScreen } from "@/components/schedule/MissingCaseScreen";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionTitle } from "@/components/SectionTitle";
import { useCard } from "@/hooks/useCard";
import { useCase } from "@/hooks/useCaseRecords";
import { useCaseReview } from "@/hooks/useCaseReview";
import { ITEM_KIND_LABELS } from "@/lib/cards/cardLabels";
import { type CardItem, ITEM_KINDS } from "@/lib/cards/cardSchema";
import type { Case } from "@/lib/cases/caseSchema";
import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";
import { listReviewItems } from "@/lib/pick-lists/holdSuggestions";
import type { RootScreenProps } from "@/navigation/types";

const TITLE = "Review";

export function CaseReviewScreen({
  route,
}: RootScreenProps<"CaseReview">): ReactElement {
  const surgicalCase = useCase(route.params.caseId);
  const card = useCard(surgicalCase?.cardId);
  if (!surgicalCase) return <MissingCaseScreen />;
  const items = listReviewItems(card?.items ?? [], surgicalCase);
  if (items.length === 0) {
    return (
      <NoItemsScreen
        screenTitle={TITLE}
        message="This case has no opened items to review."
      />
    );
  }
  return <CaseReview surgicalCase={surgicalCase} items={items} />;
}

function CaseReview({
  surgicalCase,
  items,
}: {
  surgicalCase: Case;
  items: CardItem[];
}): ReactElement {
  const { unusedItemIds, toggleItem, saveReview } = useCaseReview(
    surgicalCase,
    items,
  );
  const sections = ITEM_KINDS.map((kind) => ({
    title: ITEM_KIND_LABELS[kind].plural,
    items: items.filter((item) => item.kind === kind),
  }));

  function renderItem({ id, name, dose, note }: CardItem): ReactElement {
    const isUnused = unusedItemIds.includes(id);
    return (
      <CheckRow
        title={name}
        subtitle={joinDetails(dose, note)}
        trailing={isUnused && <Badge label="Unused" color="warning" />}
        isChecked={isUnused}
        onToggle={() => toggleItem(id)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <GroupedList
        sections={sections}
        titleVariant="overline"
        getKey={({ id }) => id}
        renderItem={renderItem}
      >
        <SectionTitle title="What was opened but not used?" />
        <AppText color="textMuted">
          If an item keeps going unused, its card will suggest holding it
          instead.
        </AppText>
      </GroupedList>
      <BottomBar>
        <Button
          label={
            unusedItemIds.length === 0
              ? "Everything was used"
              : `Save ${formatCount(unusedItemIds.length, "unused item")}`
          }
          onPress={saveReview}
        />
      </BottomBar>
    </Screen>
  );
}
