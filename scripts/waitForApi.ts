/** Exits once the development API answers, so that Expo's output cannot hide its start-up error. */
import { setTimeout } from "node:timers";

const HEALTH_URL = "http://127.0.0.1:5050/health";
const RETRY_DELAY_MS = 250;

function requestHealth(): void {
  fetch(HEALTH_URL, { method: "HEAD" }).catch(() =>
    setTimeout(requestHealth, RETRY_DELAY_MS),
  );
}

requestHealth();
