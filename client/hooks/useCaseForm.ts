import { zodResolver } from "@hookform/resolvers/zod";
import { type RefObject, useEffect, useRef, useState } from "react";
import {
  type Control,
  type FieldErrors,
  useForm,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import {
  type CaseDraft,
  type CaseFormValues,
  createCaseFormSchema,
  selectEditedFields,
} from "@/lib/cases/caseForm";
import type { CaseDetails } from "@/lib/cases/caseSchema";
import { createCase, editCase } from "@/stores/caseActions";
import { runAndReportError } from "@/stores/overlayStore";

import { useAsyncAction } from "./useAsyncAction";
import { useDraftAutosave } from "./useDraft";
import { useLeaveGuard } from "./useLeaveGuard";
import { useServices } from "./useServices";

export type CaseFormMethods = UseFormReturn<
  CaseFormValues,
  unknown,
  CaseDetails
>;
export type CaseFormControl = Control<CaseFormValues, unknown, CaseDetails>;

export interface CaseFormOptions {
  /** Absent for a new case. */
  caseId?: string;
  isPastCase: boolean;
  draftName: string;
  draft: CaseDraft;
  onSaved: (caseId: string, details: CaseDetails) => void;
}

interface CaseForm {
  form: CaseFormMethods;
  /** The id under which the case is saved, also if it is new. */
  recordId: string;
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  isSaving: boolean;
  saveCase: () => void;
}

/** Returns the case form, with its draft autosave and leave guard, and the handler of Save. */
export function useCaseForm({
  caseId,
  isPastCase,
  draftName,
  draft,
  onSaved,
}: CaseFormOptions): CaseForm {
  const { createId, haptics } = useServices();
  const [recordId] = useState(() => caseId ?? createId());
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { initialValues } = draft;
  const form = useForm({
    defaultValues: draft.values,
    resolver: zodResolver(createCaseFormSchema(isPastCase, () => new Date())),
  });
  const { isDirty } = useFormState({ control: form.control });
  const { saveDraft, clearDraft } = useDraftAutosave(draftName);
  const allowLeave = useLeaveGuard({
    hasChanges: isDirty || draft.values !== initialValues,
    message: "Your changes to this case will be lost.",
    onDiscard: clearDraft,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft({ initialValues, values }),
      }),
    [form, initialValues, saveDraft],
  );

  async function storeCase(details: CaseDetails): Promise<void> {
    if (caseId)
      await editCase(
        caseId,
        selectEditedFields(details, {
          initialValues,
          values: form.getValues(),
        }),
      );
    else await createCase(recordId, details, { isCompleted: isPastCase });
    haptics.playSuccess();
    runAndReportError(clearDraft);
    allowLeave();
    onSaved(recordId, details);
  }

  function revealErrors(errors: FieldErrors<CaseFormValues>): void {
    haptics.playWarning();
    // A text field scrolls into view when it takes focus, which the date field cannot.
    if (errors.startAt) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  const save = useAsyncAction(() =>
    form.handleSubmit(storeCase, revealErrors)(),
  );
  return {
    form,
    recordId,
    scrollViewRef,
    isSaving: save.isRunning,
    saveCase: save.runAction,
  };
}
