import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Screen } from "@/components/Screen";
import { EditorHeader } from "@/components/ScreenHeader";
import { FormScrollView } from "@/components/ScreenScrollView";
import { SectionTitle } from "@/components/SectionTitle";
import { type CaseFormOptions, useCaseForm } from "@/hooks/useCaseForm";
import { useCase } from "@/hooks/useCaseRecords";
import { useCanMountOffscreen } from "@/hooks/useMountStages";
import { COMMON_CASE_ROLES } from "@/lib/cases/caseForm";
import type { RecentValues } from "@/lib/cases/caseHistory";
import { listDistinctLabels } from "@/lib/distinctLabels";
import { COMMON_SPECIALTIES } from "@/lib/specialties";

import { DurationField } from "./DurationField";
import { LinkedCardField } from "./LinkedCardField";
import { MemberFields } from "./MemberFields";
import { OverlapWarning } from "./OverlapWarning";
import { ProcedureField } from "./ProcedureField";
import { ReminderField } from "./ReminderField";
import { StartFields } from "./StartFields";

function getTitle({ caseId, isPastCase }: CaseFormOptions): string {
  if (caseId) return "Edit case";
  return isPastCase ? "Log a past case" : "New case";
}

export function CaseForm({
  recentValues,
  ...options
}: CaseFormOptions & { recentValues: RecentValues }): ReactElement {
  const { caseId, isPastCase, draft } = options;
  const { form, recordId, scrollViewRef, isSaving, saveCase } =
    useCaseForm(options);
  const { control } = form;
  const canMountOffscreen = useCanMountOffscreen();
  const status = useCase(caseId)?.status ?? "scheduled";
  const canHaveReminder = !isPastCase && status === "scheduled";
  const specialties = listDistinctLabels([
    ...recentValues.specialty,
    ...COMMON_SPECIALTIES,
  ]);
  const roles = listDistinctLabels([
    ...recentValues.ownerRole,
    ...COMMON_CASE_ROLES,
  ]);
  return (
    <Screen>
      <EditorHeader
        title={getTitle(options)}
        isSaving={isSaving}
        onSave={saveCase}
      />
      <FormScrollView ref={scrollViewRef}>
        {draft.values !== draft.initialValues && (
          <Banner
            tone="info"
            title="Draft restored"
            message="These changes are not saved yet."
          />
        )}
        <LinkedCardField form={form} />
        <ProcedureField
          control={control}
          recentProcedures={recentValues.procedure}
        />
        <AfterFirstFrame>
          <StartFields control={control} />
          <FormTextField
            control={control}
            name="orName"
            label="OR"
            placeholder="Number or name"
            autoCorrect={false}
            suggestions={recentValues.orName}
          />
          <OverlapWarning control={control} caseId={recordId} />
          <DurationField control={control} />
        </AfterFirstFrame>
        {canMountOffscreen && (
          <>
            <SectionTitle title="Details" />
            <FormTextField
              control={control}
              name="surgeonName"
              label="Surgeon"
              autoCapitalize="words"
              autoCorrect={false}
              suggestions={recentValues.surgeonName}
            />
            <FormTextField
              control={control}
              name="specialty"
              label="Specialty"
              suggestions={specialties}
            />
            <FormTextField
              control={control}
              name="ownerRole"
              label="My role"
              suggestions={roles}
            />
            {canHaveReminder && <ReminderField control={control} />}
            <MemberFields
              control={control}
              recentMembers={recentValues.members}
            />
            <Button label="Save case" isLoading={isSaving} onPress={saveCase} />
          </>
        )}
      </FormScrollView>
    </Screen>
  );
}
