import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SectionTitle } from "@/components/SectionTitle";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import type { ImportSource } from "@/hooks/useImportFlow";
import { useServices } from "@/hooks/useServices";
import { readImportFile, readImportText } from "@/lib/import/readImportSource";
import { showToast } from "@/stores/overlayStore";

import { ExampleSheet } from "./ExampleSheet";

interface SourceStepProps {
  onSelect: (source: ImportSource) => void;
}

export function SourceStep({ onSelect }: SourceStepProps): ReactElement {
  return (
    <ScreenScrollView>
      <AppText color="textMuted">
        Bring your cards in from a spreadsheet. Nothing is saved until you have
        seen a preview.
      </AppText>
      <SourceChoices onSelect={onSelect} />
      <SectionTitle variant="overline" title="One item per row" />
      <ExampleSheet />
      <AppText variant="detail" color="textMuted">
        For several cards, add Surgeon and Procedure columns, or give each
        procedure its own sheet. Up to 10 MB and 50,000 rows.
      </AppText>
    </ScreenScrollView>
  );
}

function SourceChoices({
  onSelect,
}: Pick<SourceStepProps, "onSelect">): ReactElement {
  const { filePicker, clipboard, deleteCachedFiles } = useServices();

  const selectFile = useExclusiveAction(async () => {
    const file = await filePicker.pickSpreadsheet();
    if (!file) return;
    onSelect({
      name: file.name,
      // The picker's copy of the file includes the columns that must never be stored.
      read: (checkpoint) =>
        readImportFile(file, checkpoint).finally(deleteCachedFiles),
    });
  });

  const pasteText = useExclusiveAction(async () => {
    const text = await clipboard.readText();
    if (text === "") {
      showToast({ message: "Nothing to paste. Copy some rows first." });
      return;
    }
    onSelect({
      name: "Pasted rows",
      read: (checkpoint) => readImportText(text, checkpoint),
    });
  });

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="file-spreadsheet" />}
        title="Choose a file"
        subtitle="Excel (.xlsx), CSV or TSV"
        hasChevron
        onPress={selectFile}
      />
      <ListRow
        leading={<IconTile icon="clipboard-paste" />}
        title="Paste rows"
        subtitle="Copied from a spreadsheet or a list"
        hasChevron
        onPress={pasteText}
      />
    </ListGroup>
  );
}
