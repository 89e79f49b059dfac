import { screen, waitFor } from "@testing-library/react-native";

import { buildCard } from "@test/factories/cards";
import { buildCase, buildCompletedCase } from "@test/factories/cases";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";

async function openImportExport(options?: Parameters<typeof renderApp>[0]) {
  const { services } = await renderApp(options);
  await pressButton("Manage cards");
  await pressButton("Import and export");
  return services.sharing;
}

it("exports the cards that are not deleted", async () => {
  const { sharedFiles } = await openImportExport({
    cards: [
      buildCard({ procedure: "Hernia" }),
      buildCard({ procedure: "Whipple", deletedAt: new Date().toISOString() }),
    ],
  });

  await pressButton(/Export cards/);

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0]?.fileName).toMatch(/^scrubset-cards-[\d-]{10}\.csv$/);
  expect(sharedFiles[0]?.content).toContain("Hernia");
  expect(sharedFiles[0]?.content).not.toContain("Whipple");
});

it("exports the completed cases", async () => {
  const { sharedFiles } = await openImportExport({
    cases: [
      buildCompletedCase({ procedure: "Hernia" }),
      buildCase({ procedure: "Whipple" }),
    ],
  });

  await pressButton(/Export case log/);

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0]?.content).toContain("Hernia");
  expect(sharedFiles[0]?.content).not.toContain("Whipple");
});

it("offers no export when there is nothing to export", async () => {
  await openImportExport();

  expect(await screen.findByText("No completed cases yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Export/ })).toBeNull();
});

it("reports a failed export", async () => {
  const sharing = await openImportExport({ cards: [buildCard()] });
  jest
    .spyOn(sharing, "shareCsv")
    .mockRejectedValue(new Error("The disk is full."));

  await pressButton(/Export cards/);

  expect(
    await screen.findByText("Something went wrong. Try again."),
  ).toBeOnTheScreen();
});
