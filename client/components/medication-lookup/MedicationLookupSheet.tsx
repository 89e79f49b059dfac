import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";

import { AppText } from "@/components/AppText";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { spacing } from "@/theme";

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
  const paddingBottom = useBottomPadding();
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search medications"
          placeholder="Generic or brand name"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <BottomSheetScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.content, { paddingBottom }]}>
          <LabelResults query={query} onSelect={onSelect} />
          <AppText variant="detail" color="textMuted" isCentered>
            Data from the US FDA and the National Library of Medicine. Always
            check the vial.
          </AppText>
        </View>
      </BottomSheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
