import { act, screen } from "@testing-library/react-native";

import { setClock, setUpClock } from "@test/clock";
import { buildCard } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";
import { buildTemplate } from "@test/factories/templates";
import { selectTab } from "@test/interactions";
import { serveTemplates } from "@test/libraryRoutes";
import { renderApp } from "@test/renderApp";
import { setUpTimeZone } from "@test/timeZone";

setUpTimeZone("UTC");
setUpClock("2027-01-12T06:00");

async function resumeApp({ appState }, localDateTime = "2027-01-12T07:40") {
  await act(async () => appState.setIsForeground(false));
  setClock(localDateTime);
  await act(async () => appState.setIsForeground(true));
}

it("pulls a card that another device created in the meantime", async () => {
  const { api, services } = await renderApp();
  api.feed.putRecords({ cards: [buildCard({ procedure: "Appendectomy" })] });

  await resumeApp(services);

  expect(await screen.findByText("Appendectomy")).toBeOnTheScreen();
});

it("updates the time until the next case without waiting for a timer", async () => {
  const { services } = await renderApp({
    cases: [buildCase({ startAt: "2027-01-12T08:00:00.000Z" })],
  });

  await resumeApp(services, "2027-01-12T07:40");

  expect(screen.getByText("in 20 min")).toBeOnTheScreen();
});

it("reloads a stale list of templates", async () => {
  const { api, services } = await renderApp();
  serveTemplates(api, []);
  await selectTab("Library");
  await screen.findByText("No templates yet");
  serveTemplates(api, [buildTemplate({ title: "Appendectomy" })]);

  await resumeApp(services);

  expect(await screen.findByText("Appendectomy")).toBeOnTheScreen();
});
