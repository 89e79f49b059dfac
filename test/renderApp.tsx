import {
  render,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { App } from "@/App";
import { PREFERENCES_KEY } from "@/stores/preferenceStore";
import { useRecordStore } from "@/stores/recordStore";

import {
  createFakeApi,
  type FakeApiOptions,
  storeSignedInState,
} from "./fakes/fakeApi";
import { createFakeServices, type FakeServices } from "./fakes/fakeServices";

export interface RenderAppOptions extends FakeApiOptions {
  services?: Partial<FakeServices>;
  /** The phone's text size setting. */
  fontScale?: number;
}

function createDevice({
  services: overrides,
  fontScale = 1,
  ...apiOptions
}: RenderAppOptions) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
  const api = createFakeApi(apiOptions);
  const services = createFakeServices({
    httpAdapter: api.httpAdapter,
    ...overrides,
  });
  return { api, services, user: userEvent.setup() };
}

async function launchSignedInApp(services: FakeServices) {
  render(<App services={services} />);
  await screen.findByRole("heading", { name: "Cards" });
  await waitFor(() =>
    expect(useRecordStore.getState().hasLoadedCases).toBe(true),
  );
}

/** Renders the whole app on fake services, signed in and on the Cards tab. */
export async function renderApp(options: RenderAppOptions = {}) {
  const device = createDevice(options);
  const { api, services } = device;
  await storeSignedInState(services, api);
  await services.keyValueStore.setItem(
    PREFERENCES_KEY,
    JSON.stringify({ noticeAcknowledgedUserIds: [api.user.id] }),
  );
  await launchSignedInApp(services);
  return device;
}

/** Renders the whole app as a fresh install. */
export async function renderSignedOutApp(options: RenderAppOptions = {}) {
  const device = createDevice(options);
  render(<App services={device.services} />);
  await screen.findByLabelText("Email");
  return device;
}

/** Closes the signed-in app and launches it again on the same storage. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchSignedInApp(services);
}
