import type { ReactElement } from "react";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { DictationTextField } from "@/components/DictationTextField";
import { FormScrollView } from "@/components/ScreenScrollView";
import { SuggestionChips } from "@/components/SuggestionChips";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { listRecentCards } from "@/lib/cards/surgeonProfiles";
import { listDistinctLabels } from "@/lib/distinctLabels";
import {
  findDefaultError,
  getDefaultProcedure,
  setDefaultProcedure,
} from "@/lib/import/importDefaults";
import type { ImportPreview } from "@/lib/import/importPreview";

import type { SettingsStepProps } from "./ColumnsStep";

interface DetailsStepProps extends SettingsStepProps {
  preview: ImportPreview;
}

/** Asks for the surgeon and the procedures that the rows do not name. */
export function DetailsStep({
  settings,
  preview,
  onChange,
  onApply,
}: DetailsStepProps): ReactElement {
  const { defaults } = settings;
  const sheetNames = [...preview.sheetNamesMissingProcedure];
  const hasError =
    findDefaultError("surgeonName", defaults.surgeonName) !== undefined ||
    sheetNames.some((sheetName) =>
      findDefaultError("procedure", getDefaultProcedure(sheetName, defaults)),
    );

  return (
    <>
      <FormScrollView>
        {preview.isSurgeonMissing && (
          <SurgeonField
            value={defaults.surgeonName}
            onChangeText={(surgeonName) =>
              onChange({ defaults: { ...defaults, surgeonName } })
            }
          />
        )}
        {sheetNames.map((sheetName) => (
          <ProcedureField
            key={sheetName}
            sheetName={sheetName}
            value={getDefaultProcedure(sheetName, defaults)}
            onChangeText={(procedure) =>
              onChange({
                defaults: setDefaultProcedure(defaults, sheetName, procedure),
              })
            }
          />
        ))}
      </FormScrollView>
      <BottomBar>
        <Button
          label="Continue"
          isDisabled={hasError}
          onPress={() => onApply(settings)}
        />
      </BottomBar>
    </>
  );
}

interface DetailFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

function SurgeonField({ value, onChangeText }: DetailFieldProps): ReactElement {
  const cards = useScreenRecords((state) => state.cards);
  const surgeonNames = listDistinctLabels(
    listRecentCards(cards).map((card) => card.surgeonName),
  );
  return (
    <DictationTextField
      label="Surgeon"
      hint="For the rows that name no surgeon. You can also add one later."
      autoCapitalize="words"
      error={findDefaultError("surgeonName", value)}
      value={value}
      onChangeText={onChangeText}
      footer={
        <SuggestionChips
          suggestions={surgeonNames}
          text={value}
          onSelect={onChangeText}
        />
      }
    />
  );
}

function ProcedureField({
  sheetName,
  value,
  onChangeText,
}: DetailFieldProps & { sheetName: string | null }): ReactElement {
  return (
    <DictationTextField
      label={
        sheetName === null ? "Procedure" : `Procedure for sheet “${sheetName}”`
      }
      hint={
        value.trim() === ""
          ? "Rows without a procedure are left out."
          : undefined
      }
      error={findDefaultError("procedure", value)}
      value={value}
      onChangeText={onChangeText}
    />
  );
}
