import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { closeAllOverlays } from "@/stores/overlayStore";
import { startReminderSync } from "@/stores/reminderStore";

import { useServices } from "./useServices";

/** Keeps reminders scheduled and opens the case of a tapped one. Call it once, inside a screen. */
export function useCaseReminders(): void {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => startReminderSync(services), [services]);

  useEffect(
    () =>
      services.reminders.subscribeToTaps((caseId) => {
        closeAllOverlays();
        navigation.navigate("CaseDetail", { caseId });
      }),
    [services, navigation],
  );
}
