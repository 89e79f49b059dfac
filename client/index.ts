import { registerApp } from "./registerApp";
import { createDeviceServices } from "./services/deviceServices";
import { requireHttpsUrl } from "./services/requireHttpsUrl";
import { createServerBilling } from "./services/serverBilling";
import { fetchServerPlan } from "./stores/planActions";

registerApp(
  createDeviceServices({
    apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
    billing: createServerBilling(fetchServerPlan),
  }),
);
