import { type ReactElement, useState } from "react";

import type { Template } from "@/api/templates";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { CardContentView } from "@/components/cards/CardContentView";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useDownloadTemplate } from "@/hooks/useDownloadTemplate";
import { useHasPaidPlan } from "@/hooks/useHasPaidPlan";
import { useWithdrawTemplate } from "@/hooks/useWithdrawTemplate";
import { EMPTY_CARD_CONTENT } from "@/lib/cards/cardContent";
import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";

import { ReportSheet } from "./ReportSheet";

interface TemplateProps {
  template: Template;
}

export function TemplatePreview({ template }: TemplateProps): ReactElement {
  const { formatDate } = useDateFormat();
  const [isReporting, setIsReporting] = useState(false);
  const { title, specialty, payload, isMine } = template;
  return (
    <Screen>
      <ScreenHeader
        title="Template"
        trailing={
          !isMine && (
            <IconButton
              icon="flag"
              label="Report template"
              onPress={() => setIsReporting(true)}
            />
          )
        }
      />
      <CardContentView
        card={{
          ...EMPTY_CARD_CONTENT,
          ...payload,
          procedure: title,
          specialty,
        }}
        subtitle={joinDetails(
          payload.procedure !== title && payload.procedure,
          `Published ${formatDate(template.publishedAt)}`,
        )}
        badges={
          <>
            <Badge
              icon="download"
              label={formatCount(template.downloads, "download")}
            />
            {isMine && <Badge label="Yours" color="info" />}
          </>
        }
        footer={
          <AppText variant="detail" color="textMuted" isCentered>
            Templates come from other users and are not clinically reviewed.
          </AppText>
        }
      />
      <BottomBar>
        {isMine ? (
          <WithdrawButton template={template} />
        ) : (
          <DownloadButton template={template} />
        )}
      </BottomBar>
      {isReporting && (
        <ReportSheet
          templateId={template.id}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Screen>
  );
}

function DownloadButton({ template }: TemplateProps): ReactElement {
  const hasPaidPlan = useHasPaidPlan();
  const download = useDownloadTemplate(template.id);
  if (download.isComplete)
    return (
      <Button icon="layers" label="Open my copy" onPress={download.openCard} />
    );
  return (
    <Button
      icon="download"
      label={hasPaidPlan ? "Download to my cards" : "Download with Premium"}
      isLoading={download.isRunning}
      onPress={download.startDownload}
    />
  );
}

function WithdrawButton({ template }: TemplateProps): ReactElement {
  const { isRunning, confirmWithdrawal } = useWithdrawTemplate(template);
  return (
    <Button
      variant="danger"
      label="Withdraw from library"
      isLoading={isRunning}
      onPress={confirmWithdrawal}
    />
  );
}
