/* eslint-disable @typescript-eslint/no-require-imports -- Each set of services can only be loaded on its own platform. */
import { Platform } from "react-native";

import { registerApp } from "@/registerApp";

registerApp(
  Platform.OS === "web"
    ? require("./browser/browserServices").createBrowserServices()
    : require("./phoneServices").createPhoneServices(),
);
