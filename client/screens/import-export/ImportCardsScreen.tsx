import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { ColumnsStep } from "@/components/import/ColumnsStep";
import { DetailsStep } from "@/components/import/DetailsStep";
import { DoneStep } from "@/components/import/DoneStep";
import { PreviewStep } from "@/components/import/PreviewStep";
import { SourceStep } from "@/components/import/SourceStep";
import { TaskProgressView } from "@/components/import/TaskProgressView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { type ImportFlow, useImportFlow } from "@/hooks/useImportFlow";
import { spacing } from "@/theme";

const STEP_TITLES = {
  source: "Import cards",
  columns: "Check the columns",
  details: "Add what’s missing",
  preview: "Preview",
  done: "Import finished",
};

export function ImportCardsScreen(): ReactElement {
  const flow = useImportFlow();
  const { state, task } = flow;
  usePreventRemove("settings" in state || task.progress !== null, flow.goBack);
  useAnnouncement(task.progress?.label ?? STEP_TITLES[state.step]);
  const errorTitle =
    state.step === "source" ? "Can’t import this" : "The import didn’t finish";

  return (
    <Screen>
      <ScreenHeader title={STEP_TITLES[state.step]} />
      {task.errorMessage !== null && (
        <View style={styles.error}>
          <Banner
            tone="danger"
            title={errorTitle}
            message={task.errorMessage}
            onDismiss={task.resetTask}
          />
        </View>
      )}
      {task.progress ? (
        <TaskProgressView progress={task.progress} onCancel={task.resetTask} />
      ) : (
        <CurrentStep flow={flow} />
      )}
    </Screen>
  );
}

function CurrentStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { state } = flow;
  const handlers = {
    onChange: flow.updateSettings,
    onApply: flow.applySettings,
  };
  switch (state.step) {
    case "source":
      return <SourceStep onSelect={flow.readSource} />;
    case "columns":
      return <ColumnsStep settings={state.settings} {...handlers} />;
    case "details":
      return (
        <DetailsStep
          settings={state.settings}
          preview={state.preview}
          {...handlers}
        />
      );
    case "preview":
      return (
        <PreviewStep
          settings={state.settings}
          preview={state.preview}
          onBack={flow.goBack}
          onConfirm={flow.saveCards}
          {...handlers}
        />
      );
    case "done":
      return <DoneStep cardCount={state.cardCount} onRestart={flow.goBack} />;
  }
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
