import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SkeletonList } from "@/components/SkeletonList";
import { useMedicationLabels } from "@/hooks/useMedicationLabels";
import type { CardItem } from "@/lib/cards/cardSchema";
import { runAndReportError } from "@/stores/overlayStore";
import { useSyncStore } from "@/stores/syncStore";

/** `labelSetId` is null when the user keeps the search text as free text. */
export type MedicationSelection = Pick<CardItem, "name" | "labelSetId">;

interface LabelResultsProps {
  /** `typedName` after the search delay. */
  query: string;
  typedName: string;
  onSelect: (selection: MedicationSelection) => void;
}

export function LabelResults({
  query,
  typedName,
  onSelect,
}: LabelResultsProps): ReactElement {
  const { data: labels, isError, refetch } = useMedicationLabels(query);
  const isOnline = useSyncStore((state) => state.isOnline);
  const freeTextButton = (
    <Button
      label={`Use “${typedName}”`}
      onPress={() => onSelect({ name: typedName, labelSetId: null })}
    />
  );

  if (query === "" || typedName === "") {
    return (
      <EmptyView
        icon="pill"
        title="Find a medication"
        message="The lookup fills in the name. You enter the dose."
      />
    );
  }
  if (isError) {
    return (
      <EmptyView
        isAnnounced
        icon="cloud-off"
        title={isOnline ? "Couldn’t look that up" : "You’re offline"}
        message="You can still use the name as you typed it."
      >
        {freeTextButton}
        <Button
          variant="secondary"
          label="Try again"
          onPress={() => runAndReportError(refetch)}
        />
      </EmptyView>
    );
  }
  if (!labels) return <SkeletonList label="Searching labels" />;
  if (labels.length === 0) {
    return (
      <EmptyView
        isAnnounced
        icon="search-x"
        title="No matching label"
        message="Try the generic name, or use the name as you typed it."
      >
        {freeTextButton}
      </EmptyView>
    );
  }
  return (
    <ListGroup>
      {labels.map(({ name, setId }) => (
        <ListRow
          key={name}
          title={name}
          onPress={() => onSelect({ name, labelSetId: setId })}
        />
      ))}
    </ListGroup>
  );
}
