import Constants from "expo-constants";

import { createDeviceServices } from "@/services/deviceServices";
import type { Services } from "@/services/types";

import { getDevApiUrl } from "./apiUrl";
import { devBilling } from "./devBilling";

/** The device's services, with the API on the computer that serves the bundle. */
export function createPhoneServices(): Services {
  const hostUri = Constants.expoConfig?.hostUri ?? "localhost";
  return createDeviceServices({
    apiUrl: getDevApiUrl(new URL(`http://${hostUri}`).hostname),
    billing: devBilling,
  });
}
