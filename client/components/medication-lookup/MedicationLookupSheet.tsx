import { type ReactElement, useState } from "react";
import { useDebounce } from "use-debounce";

import { AppText } from "@/components/AppText";
import { FilterHeader } from "@/components/FilterHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { Sheet } from "@/components/Sheet";

import { LabelResults, type MedicationSelection } from "./LabelResults";

const SEARCH_DELAY_MS = 200;

interface MedicationSearchProps {
  initialQuery: string;
  onSelect: (selection: MedicationSelection) => void;
}

/** Looks up a medication's label. It supplies a name and a set id, never a dose. */
export function MedicationLookupSheet({
  onClose,
  ...searchProps
}: MedicationSearchProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet isFullHeight title="Look up label" onClose={onClose}>
      <MedicationSearch {...searchProps} />
    </Sheet>
  );
}

function MedicationSearch({
  initialQuery,
  onSelect,
}: MedicationSearchProps): ReactElement {
  const [searchText, setSearchText] = useState(initialQuery);
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  return (
    <>
      <FilterHeader
        label="Search medications"
        placeholder="Generic or brand name"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScreenScrollView keyboardDismissMode="on-drag">
        <LabelResults
          query={query}
          typedName={searchText.trim()}
          onSelect={onSelect}
        />
        <AppText variant="detail" color="textMuted" isCentered>
          Data from the US FDA and the National Library of Medicine. Always
          check the vial.
        </AppText>
      </ScreenScrollView>
    </>
  );
}
