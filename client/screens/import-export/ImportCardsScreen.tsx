import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ColumnsStep } from "@/components/import/ColumnsStep";
import { DetailsStep } from "@/components/import/DetailsStep";
import { DoneStep } from "@/components/import/DoneStep";
import { PreviewStep } from "@/components/import/PreviewStep";
import { SourceStep } from "@/components/import/SourceStep";
import { TaskProgressView } from "@/components/import/TaskProgressView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Banner } from "@/components/Banner";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { type ImportFlow, useImportFlow } from "@/hooks/useImportFlow";

const STEP_TITLES = {
  source: "Import cards",
  columns: "Check the columns",
  details: "Add what’s missing",
  preview: "Preview",
  done: "Import cards",
};

export function ImportCardsScreen(): ReactElement {
  const flow = useImportFlow();
  const { state, task } = flow;
  usePreventRemove("settings" in state || task.progress !== null, flow.goBack);
  useAnnouncement(task.progress?.label ?? STEP_TITLES[state.step]);

  return (
    <Screen>
      <ScreenHeader title={STEP_TITLES[state.step]} />
      {task.progress && (
        <TaskProgressView progress={task.progress} onCancel={task.reset} />
      )}
      {/* The step stays mounted during a task, so that a failure keeps its selection. */}
      <View style={task.progress ? styles.hidden : styles.step}>
        <CurrentStep flow={flow} />
      </View>
    </Screen>
  );
}

function CurrentStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { state, task } = flow;
  const errorBanner = task.errorMessage !== null && (
    <Banner
      tone="danger"
      title={
        state.step === "preview"
          ? "The import didn’t finish"
          : "Can’t import this"
      }
      message={task.errorMessage}
    />
  );
  switch (state.step) {
    case "source":
      return (
        <SourceStep errorBanner={errorBanner} onSelect={flow.readSource} />
      );
    case "columns":
      return (
        <ColumnsStep
          settings={state.settings}
          errorBanner={errorBanner}
          onChange={flow.updateSettings}
          onContinue={flow.applySettings}
        />
      );
    case "details":
      return (
        <DetailsStep
          settings={state.settings}
          preview={state.preview}
          errorBanner={errorBanner}
          onChange={flow.updateSettings}
          onContinue={flow.applySettings}
        />
      );
    case "preview":
      return (
        <PreviewStep
          settings={state.settings}
          preview={state.preview}
          errorBanner={errorBanner}
          onApplySettings={flow.applySettings}
          onConfirm={flow.saveCards}
        />
      );
    case "done":
      return <DoneStep cardCount={state.cardCount} onRestart={flow.goBack} />;
  }
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  hidden: { display: "none" },
});
