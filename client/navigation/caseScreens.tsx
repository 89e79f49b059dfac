import type { LogSelection } from "@/lib/case-log/logSelection";
import { CaseLogScreen } from "@/screens/case-log/CaseLogScreen";
import { CaseStatisticsScreen } from "@/screens/case-log/CaseStatisticsScreen";
import { CaseReviewScreen } from "@/screens/pick-lists/CaseReviewScreen";
import { DayPickListScreen } from "@/screens/pick-lists/DayPickListScreen";
import { PickListScreen } from "@/screens/pick-lists/PickListScreen";
import { CaseDetailScreen } from "@/screens/schedule/CaseDetailScreen";
import { CaseEditorScreen } from "@/screens/schedule/CaseEditorScreen";

import { RootStack } from "./rootStack";

export type CaseRouteParams = {
  CaseDetail: { caseId: string };
  /** Without `caseId` it creates a case from the other params. */
  CaseEditor: {
    caseId?: string;
    cardId?: string;
    dayKey?: string;
    isPastCase?: boolean;
  };
  CaseLog: { selection: LogSelection } | undefined;
  CaseStatistics: { selection: LogSelection };
  PickList: { caseId: string };
  DayPickList: { dayKey: string };
  CaseReview: { caseId: string };
};

export const caseScreens = (
  <RootStack.Group>
    <RootStack.Screen name="CaseDetail" component={CaseDetailScreen} />
    <RootStack.Screen name="CaseEditor" component={CaseEditorScreen} />
    <RootStack.Screen
      name="CaseLog"
      component={CaseLogScreen}
      options={{ freezeOnBlur: true }}
    />
    <RootStack.Screen name="CaseStatistics" component={CaseStatisticsScreen} />
    <RootStack.Screen name="PickList" component={PickListScreen} />
    <RootStack.Screen name="DayPickList" component={DayPickListScreen} />
    <RootStack.Screen name="CaseReview" component={CaseReviewScreen} />
  </RootStack.Group>
);
