import type { ReactElement, ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import type { ImportSettings } from "@/hooks/useImportFlow";
import { useImportSelection } from "@/hooks/useImportSelection";
import { formatCount } from "@/lib/formatCount";
import type { ImportPreview, PreviewCard } from "@/lib/import/importPreview";

import { PreviewList } from "./PreviewList";
import { ExistingCardsNotice, MangledSizesNotice } from "./PreviewNotices";

interface PreviewStepProps {
  settings: ImportSettings;
  preview: ImportPreview;
  errorBanner: ReactNode;
  onApplySettings: (settings: ImportSettings) => void;
  onConfirm: (cards: readonly PreviewCard[]) => void;
}

export function PreviewStep({
  settings,
  preview,
  errorBanner,
  onApplySettings,
  onConfirm,
}: PreviewStepProps): ReactElement {
  const selection = useImportSelection(preview.cards);
  const { selectedCards } = selection;
  const { shouldRestoreSizes } = settings;
  return (
    <>
      <PreviewList preview={preview} selection={selection}>
        {errorBanner}
        {preview.cards.length === 0 && (
          <Banner
            tone="warning"
            title="No cards to import"
            message="Each card needs a procedure and an item. Go back to check the columns."
          />
        )}
        <MangledSizesNotice
          count={preview.mangledSizeCount}
          isAccepted={shouldRestoreSizes}
          onToggle={() =>
            onApplySettings({
              ...settings,
              shouldRestoreSizes: !shouldRestoreSizes,
            })
          }
        />
        <ExistingCardsNotice
          count={preview.cards.filter((card) => card.isExisting).length}
          isAccepted={selection.hasSelectedExisting}
          onToggle={selection.toggleExistingCards}
        />
      </PreviewList>
      <BottomBar>
        <Button
          label={`Import ${formatCount(selectedCards.length, "card")}`}
          isDisabled={selectedCards.length === 0}
          onPress={() => onConfirm(selectedCards)}
        />
      </BottomBar>
    </>
  );
}
