import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { ExportRow } from "@/components/export/ExportRow";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SectionTitle } from "@/components/SectionTitle";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { listActiveCards } from "@/lib/cards/cardList";
import { buildLogEntries, isLoggedCase } from "@/lib/case-log/logEntries";
import type { RootScreenProps } from "@/navigation/types";
import { shareCardsCsv, shareCaseLogCsv } from "@/stores/exportActions";
import { useRecordStore } from "@/stores/recordStore";

export function ImportExportScreen({
  navigation,
}: RootScreenProps<"ImportExport">): ReactElement {
  const cards = listActiveCards(useScreenRecords((state) => state.cards));
  const cases = useScreenRecords((state) => state.cases);
  const hasLoadedCases = useScreenRecords((state) => state.hasLoadedCases);
  const loggedCaseCount = [...cases.values()].filter(isLoggedCase).length;

  return (
    <Screen>
      <ScreenHeader title="Import and export" />
      <ScreenScrollView>
        <SectionTitle variant="overline" title="Import" />
        <ListGroup>
          <ListRow
            leading={<IconTile icon="file-input" />}
            title="Import cards"
            subtitle="From Excel, CSV or pasted rows"
            hasChevron
            onPress={() => navigation.navigate("ImportCards")}
          />
        </ListGroup>
        <SectionTitle variant="overline" title="Export as CSV" />
        <ListGroup>
          <ExportRow
            icon="layers"
            title="Export cards"
            count={cards.length}
            noun="card"
            onExport={() => shareCardsCsv(cards)}
          />
          <ExportRow
            icon="clipboard-list"
            title="Export case log"
            count={hasLoadedCases ? loggedCaseCount : null}
            noun="completed case"
            onExport={() =>
              shareCaseLogCsv(buildLogEntries(useRecordStore.getState()))
            }
          />
        </ListGroup>
        <AppText variant="detail" color="textMuted">
          CSV files open in Excel, Numbers and Google Sheets, and exported cards
          can be imported again. For paper or a PDF, open a card, a pick list or
          the case log.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
