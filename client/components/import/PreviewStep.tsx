import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { formatCount } from "@/lib/formatCount";
import {
  hasSelectedExistingCard,
  toggleCard,
  toggleExistingCards,
} from "@/lib/import/cardSelection";
import type { ImportPreview, PreviewCard } from "@/lib/import/importPreview";

import type { SettingsStepProps } from "./ColumnsStep";
import { PreviewList } from "./PreviewList";
import { ExistingCardsNotice, MangledSizesNotice } from "./PreviewNotices";

interface PreviewStepProps extends SettingsStepProps {
  preview: ImportPreview;
  onBack: () => void;
  onConfirm: (cards: readonly PreviewCard[]) => void;
}

export function PreviewStep({
  settings,
  preview,
  onChange,
  onApply,
  onBack,
  onConfirm,
}: PreviewStepProps): ReactElement {
  const { cards } = preview;
  const { selection, shouldRestoreSizes } = settings;
  const selectedCards = cards.filter((_card, index) => selection[index]);
  return (
    <>
      <PreviewList
        preview={preview}
        selection={selection}
        onToggleCard={(index) =>
          onChange({ selection: toggleCard(selection, index) })
        }
      >
        {cards.length === 0 && (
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
            onApply({ ...settings, shouldRestoreSizes: !shouldRestoreSizes })
          }
        />
        <ExistingCardsNotice
          count={cards.filter((card) => card.isExisting).length}
          isAccepted={hasSelectedExistingCard(selection, cards)}
          onToggle={() =>
            onChange({ selection: toggleExistingCards(selection, cards) })
          }
        />
      </PreviewList>
      <BottomBar>
        {cards.length === 0 ? (
          <Button label="Go back" onPress={onBack} />
        ) : (
          <Button
            label={`Import ${formatCount(selectedCards.length, "card")}`}
            isDisabled={selectedCards.length === 0}
            onPress={() => onConfirm(selectedCards)}
          />
        )}
      </BottomBar>
    </>
  );
}
