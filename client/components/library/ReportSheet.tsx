import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";

import { reportTemplate } from "@/api/templates";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ChoiceField } from "@/components/ChoiceField";
import { FormTextField } from "@/components/FormTextField";
import { Sheet } from "@/components/Sheet";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { confirmDiscard } from "@/hooks/useLeaveGuard";
import { REPORT_CATEGORIES, reportSchema } from "@/lib/templates/reportSchema";
import { getErrorMessage } from "@/stores/errorMessages";
import { showToast } from "@/stores/overlayStore";
import { getApiClient } from "@/stores/sessionStore";

const CATEGORY_OPTIONS = REPORT_CATEGORIES.map((label) => ({
  label,
  value: label,
}));

interface ReportSheetProps {
  templateId: string;
  onClose: () => void;
}

export function ReportSheet({
  templateId,
  onClose,
}: ReportSheetProps): ReactElement {
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { category: "", details: "" },
  });
  const category = useController({ control, name: "category" });
  const [requestError, setRequestError] = useState<unknown>(null);

  const submission = useAsyncAction(
    handleSubmit(async ({ reason }) => {
      setRequestError(null);
      await reportTemplate(getApiClient(), templateId, reason);
      onClose();
      showToast({ message: "Report sent. Thank you." });
    }),
    setRequestError,
  );

  async function requestClose(): Promise<void> {
    if (
      getValues("details") === "" ||
      (await confirmDiscard("Your report will not be sent."))
    )
      onClose();
  }

  return (
    <Sheet title="Report template" isForm onClose={requestClose}>
      <AppText color="textMuted">The author won’t see who reported it.</AppText>
      <ChoiceField
        label="What is wrong?"
        options={CATEGORY_OPTIONS}
        value={category.field.value}
        error={category.fieldState.error?.message}
        onChange={category.field.onChange}
      />
      <FormTextField
        control={control}
        name="details"
        label="Details"
        hint="Say where it is. Don’t repeat patient information."
        multiline
      />
      {requestError !== null && (
        <Banner
          tone="danger"
          title="Couldn’t send the report"
          message={getErrorMessage(requestError)}
        />
      )}
      <Button
        label="Send report"
        isLoading={submission.isRunning}
        onPress={submission.runAction}
      />
    </Sheet>
  );
}
