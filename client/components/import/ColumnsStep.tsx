import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { ChipBar } from "@/components/ChipBar";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SectionTitle } from "@/components/SectionTitle";
import type { ImportSettings } from "@/hooks/useImportFlow";
import { type ColumnLayout, hasItemColumn } from "@/lib/import/columnLayouts";
import {
  describeLayoutSheets,
  describeSourceSize,
} from "@/lib/import/columnSummaries";

import { ColumnMapping } from "./ColumnMapping";

export interface SettingsStepProps {
  settings: ImportSettings;
  onChange: (changes: Partial<ImportSettings>) => void;
  onApply: (settings: ImportSettings) => void;
}

export function ColumnsStep({
  settings,
  onChange,
  onApply,
}: SettingsStepProps): ReactElement {
  const { sourceName, layouts } = settings;
  const [layoutIndex, setLayoutIndex] = useState(0);
  const layout = layouts[layoutIndex];
  const sheetOptions = layouts.map((option, index) => ({
    label: describeLayoutSheets(option),
    value: index,
  }));

  function replaceLayout(changedLayout: ColumnLayout): void {
    onChange({
      layouts: layouts.map((current) =>
        current === layout ? changedLayout : current,
      ),
    });
  }

  return (
    <>
      <ScreenScrollView>
        <SectionTitle
          variant="heading"
          title={sourceName}
          detail={describeSourceSize(layouts)}
        />
        <AppText variant="detail" color="textMuted">
          Tap a column to change it. Columns that aren’t imported are never
          stored, so leave out any with patient information.
        </AppText>
        {layouts.length > 1 && (
          <ChipBar
            label="Sheets"
            options={sheetOptions}
            value={layoutIndex}
            onChange={setLayoutIndex}
          />
        )}
        {layout && <ColumnMapping layout={layout} onChange={replaceLayout} />}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Continue"
          isDisabled={!layouts.some(hasItemColumn)}
          onPress={() => onApply(settings)}
        />
      </BottomBar>
    </>
  );
}
