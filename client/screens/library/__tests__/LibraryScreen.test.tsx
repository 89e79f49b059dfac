import {
  act,
  screen,
  waitForElementToBeRemoved,
} from "@testing-library/react-native";

import { buildTemplate } from "@test/factories/templates";
import {
  buildErrorResponse,
  NETWORK_FAILURE,
} from "@test/fakes/fakeHttpAdapter";
import { fillField, pressButton, selectTab } from "@test/interactions";
import { buildPageResponse, serveTemplates } from "@test/libraryRoutes";
import { renderApp } from "@test/renderApp";
import { recordAnnouncements } from "@test/screenReader";

const appendectomy = buildTemplate({
  title: "Appendectomy",
  itemCount: 20,
  stepCount: 8,
  downloads: 312,
});
const hipArthroplasty = buildTemplate({
  title: "Hip arthroplasty",
  specialty: "Orthopedics",
  isMine: true,
});

async function renderLibrary(templates = [appendectomy, hipArthroplasty]) {
  const app = await renderApp();
  serveTemplates(app.api, templates);
  await selectTab("Library");
  return app;
}

async function renderPagedLibrary(secondPageResponses) {
  const { api } = await renderApp();
  api.setRoute("GET /templates", ({ params }) =>
    params.cursor === "312.1"
      ? secondPageResponses.shift()
      : buildPageResponse([appendectomy], "312.1"),
  );
  await selectTab("Library");
}

async function renderFailedLibrary() {
  const app = await renderApp();
  app.api.setRoute("GET /templates", buildErrorResponse(500, "internal_error"));
  await selectTab("Library");
  await screen.findByText("Couldn’t load templates");
  return app;
}

it("lists a template with its size and download count", async () => {
  await renderLibrary();

  expect(
    await screen.findByRole("button", { name: /Appendectomy/ }),
  ).toHaveTextContent(/General · 20 items · 8 steps.*312 downloads/);
});

it("narrows the list to the search text", async () => {
  await renderLibrary();
  await screen.findByText("Appendectomy");

  await fillField("Search templates", " hip ");

  await waitForElementToBeRemoved(() => screen.getByText("Appendectomy"));
  expect(screen.getByText("Hip arthroplasty")).toBeOnTheScreen();
});

it("narrows the list to a specialty", async () => {
  const { user } = await renderLibrary();

  await user.press(await screen.findByRole("radio", { name: "Orthopedics" }));

  expect(await screen.findByText("1 template")).toBeOnTheScreen();
  expect(screen.getByText("Hip arthroplasty")).toBeOnTheScreen();
});

it("clears the filters from the no-results state", async () => {
  await renderLibrary();
  await fillField("Search templates", "whipple");

  await pressButton("Show all templates");

  expect(await screen.findByText("2 templates")).toBeOnTheScreen();
});

it("cuts a search to the length that the server accepts", async () => {
  const { api } = await renderLibrary();

  await fillField("Search templates", "x".repeat(500));

  await screen.findByText("No matching templates");
  expect(api.requests.findLast(({ params }) => params.q).params.q).toHaveLength(
    120,
  );
});

it("says how to publish when the library is empty", async () => {
  await renderLibrary([]);

  expect(await screen.findByText("No templates yet")).toBeOnTheScreen();
});

it("loads the next page at the end of the list", async () => {
  await renderPagedLibrary([buildPageResponse([hipArthroplasty])]);

  expect(await screen.findByText("Hip arthroplasty")).toBeOnTheScreen();
  expect(screen.getByText("Appendectomy")).toBeOnTheScreen();
});

it("retries a page that failed to load", async () => {
  await renderPagedLibrary([
    NETWORK_FAILURE,
    buildPageResponse([hipArthroplasty]),
  ]);

  await pressButton("Try again");

  expect(await screen.findByText("2 templates")).toBeOnTheScreen();
});

it("announces a server error", async () => {
  const { api } = await renderApp();
  api.setRoute("GET /templates", buildErrorResponse(500, "internal_error"));
  const announcements = recordAnnouncements();

  await selectTab("Library");
  await screen.findByText("Couldn’t load templates");

  expect(announcements).toEqual([
    expect.stringMatching(/^Couldn’t load templates\. /),
  ]);
});

it("retries after a server error", async () => {
  const { api } = await renderFailedLibrary();
  serveTemplates(api, [appendectomy]);

  await pressButton("Try again");

  expect(await screen.findByText("Appendectomy")).toBeOnTheScreen();
});

it("loads by itself when the connection returns", async () => {
  const { api, services } = await renderApp();
  const setIsOnline = (isOnline) => {
    api.isOffline = !isOnline;
    return act(async () => services.connectivity.setIsOnline(isOnline));
  };
  serveTemplates(api, [appendectomy]);
  await setIsOnline(false);
  await selectTab("Library");
  await screen.findByText("You’re offline");

  await setIsOnline(true);

  expect(await screen.findByText("Appendectomy")).toBeOnTheScreen();
});

it("loads again when its tab is selected", async () => {
  const { api } = await renderFailedLibrary();
  await selectTab("Cards");
  serveTemplates(api, [appendectomy]);

  await selectTab("Library");

  expect(await screen.findByText("Appendectomy")).toBeOnTheScreen();
});

it("does not load behind another tab when the app returns to the foreground", async () => {
  const { api, services } = await renderFailedLibrary();
  await selectTab("Cards");

  await act(async () => services.appState.setIsForeground(false));
  await act(async () => services.appState.setIsForeground(true));

  expect(api.listRequestBodies("GET /templates")).toHaveLength(1);
});

it("does not load behind another tab when the connection returns", async () => {
  const { api, services } = await renderFailedLibrary();
  await selectTab("Cards");

  await act(async () => services.connectivity.setIsOnline(false));
  await act(async () => services.connectivity.setIsOnline(true));

  expect(api.listRequestBodies("GET /templates")).toHaveLength(1);
});

it("lists only the user's own templates under My templates", async () => {
  await renderLibrary();

  await pressButton("My templates");

  expect(await screen.findByText("1 template")).toBeOnTheScreen();
  expect(screen.getByText("Hip arthroplasty")).toBeOnTheScreen();
});
