import type { PurchaseResult } from "@/services/types";
import type { RestoreResult } from "@/stores/planActions";

export interface BillingMessage {
  tone: "success" | "info" | "danger";
  title: string;
  message?: string;
}

export const BILLING_MESSAGES: Record<
  PurchaseResult | RestoreResult,
  BillingMessage
> = {
  purchased: { tone: "success", title: "Welcome to Premium" },
  cancelled: {
    tone: "info",
    title: "Purchase cancelled",
    message: "You haven’t been charged.",
  },
  unavailable: {
    tone: "info",
    title: "Buying in the app isn’t available yet",
    message:
      "Ask whoever runs Scrubset for you to add Premium to your account, then tap Restore purchases.",
  },
  restored: { tone: "success", title: "Your plan is restored" },
  "not-found": {
    tone: "info",
    title: "No active plan was found for this account",
  },
};
