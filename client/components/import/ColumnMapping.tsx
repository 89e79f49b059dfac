import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { CheckRow } from "@/components/CheckRow";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import {
  assignField,
  type ColumnLayout,
  hasItemColumn,
} from "@/lib/import/columnLayouts";
import {
  type ColumnSummary,
  formatColumnTitle,
  getColumnSummaries,
} from "@/lib/import/columnSummaries";
import {
  IMPORT_FIELD_LABELS,
  type ImportField,
} from "@/lib/import/importFields";
import { joinDetails } from "@/lib/joinDetails";

import { showFieldMenu } from "./showFieldMenu";

interface ColumnMappingProps {
  layout: ColumnLayout;
  onChange: (layout: ColumnLayout) => void;
}

export function ColumnMapping({
  layout,
  onChange,
}: ColumnMappingProps): ReactElement {
  const [sheet] = layout.sheets;
  const headerRowNumber = sheet?.rows[sheet.headerIndex]?.rowNumber;
  return (
    <>
      {!hasItemColumn(layout) && (
        <Banner
          tone="warning"
          title="Which column has the items?"
          message="Tap it and choose Item. Without one, these rows are left out."
        />
      )}
      <ListGroup>
        {getColumnSummaries(layout).map((column) => (
          <ColumnRow
            key={column.columnIndex}
            column={column}
            onSelect={(field) =>
              onChange(assignField(layout, column.columnIndex, field))
            }
          />
        ))}
      </ListGroup>
      <ListGroup>
        <CheckRow
          title={`Row ${headerRowNumber} has the column names`}
          isChecked={layout.hasHeader}
          onToggle={() => onChange({ ...layout, hasHeader: !layout.hasHeader })}
        />
      </ListGroup>
    </>
  );
}

interface ColumnRowProps {
  column: ColumnSummary;
  onSelect: (field: ImportField | null) => void;
}

function ColumnRow({ column, onSelect }: ColumnRowProps): ReactElement {
  const { title, field, sampleValues } = column;
  const fieldLabel = field ? IMPORT_FIELD_LABELS[field] : "Not imported";
  return (
    <ListRow
      aria-label={`${title}: ${fieldLabel}`}
      accessibilityHint="Changes what this column is imported as"
      title={formatColumnTitle(column)}
      trailing={
        <View style={styles.field}>
          <Badge
            label={fieldLabel}
            color={field ? "accentText" : "textMuted"}
          />
        </View>
      }
      hasChevron
      onPress={() => showFieldMenu(column, onSelect)}
    >
      <AppText variant="detail" color="textMuted" numberOfLines={2}>
        {joinDetails(...sampleValues) || "Empty"}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: "42%" } });
