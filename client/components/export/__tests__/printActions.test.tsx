import { waitFor } from "@testing-library/react-native";

import { buildCard, buildCardItem } from "@test/factories/cards";
import { buildCase, buildCompletedCase } from "@test/factories/cases";
import { pressButton, selectTab } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const card = buildCard({
  procedure: "Hernia",
  items: [buildCardItem({ name: "Mesh" })],
});

it("shares a card as a PDF on the region's paper size", async () => {
  const getLocaleSettings = () => ({
    languageTag: "en-GB",
    uses24HourClock: true,
    firstWeekday: 1,
    regionCode: "GB",
  });
  const { services } = await renderApp({
    cards: [card],
    services: { getLocaleSettings },
  });
  await pressButton(/Hernia/);

  await pressButton("Card actions");
  await pressButton("Share as PDF");

  await waitFor(() =>
    expect(services.printer.sharedDocuments).toEqual([
      {
        fileName: "Hernia - Dr. Rivera",
        paperSize: "a4",
        html: expect.stringContaining("Mesh"),
      },
    ]),
  );
});

it("prints the day's pick list", async () => {
  const cases = [
    buildCase({ cardId: card.id, startAt: new Date().toISOString() }),
  ];
  const { services } = await renderApp({ cards: [card], cases });
  await selectTab("Schedule");
  await pressButton("Day pick list");

  await pressButton("Print or share");
  await pressButton("Print");

  await waitFor(() =>
    expect(services.printer.printedDocuments[0]?.html).toContain("Mesh"),
  );
});

it("exports the case log as CSV", async () => {
  const cases = [
    buildCompletedCase({
      procedure: "Hernia",
      startAt: new Date().toISOString(),
    }),
  ];
  const { services } = await renderApp({ cases });
  await selectTab("Schedule");
  await pressButton("Case log");

  await pressButton("Print or export");
  await pressButton("Export as CSV");

  await waitFor(() =>
    expect(services.sharing.sharedFiles[0]?.content).toContain("Hernia"),
  );
});
