import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { SearchField, type SearchFieldProps } from "./SearchField";

interface FilterHeaderProps extends SearchFieldProps {
  /** Further filters, such as a `ChipBar`. */
  children?: ReactNode;
}

/** The search field that stays above a scrolling list. */
export function FilterHeader({
  children,
  ...searchProps
}: FilterHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <SearchField {...searchProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
