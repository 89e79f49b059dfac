import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildCard } from "@test/factories/cards";
import { buildErrorResponse } from "@test/fakes/fakeHttpAdapter";
import { fillField, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const LABEL = {
  name: "Lidocaine 1% injection",
  setId: "00000000-0000-4000-8000-0000000000aa",
};
const card = buildCard({ procedure: "Port placement", items: [] });

async function renderMedicationForm() {
  const { api } = await renderApp({ cards: [card] });
  api.setRoute("GET /labels", { data: { labels: [LABEL] } });
  await pressButton(/Port placement/);
  await pressButton("Edit");
  await pressButton("Add medication");
  await fillField("Name", "lido");
  return api;
}

async function expectSavedMedication(api, expectedFields) {
  await pressButton("Add to card");
  await pressButton("Save");
  await waitFor(() =>
    expect(api.feed.getRecord(card.id).data.items).toMatchObject([
      expectedFields,
    ]),
  );
}

it("sends no term before the lookup is opened", async () => {
  const api = await renderMedicationForm();

  await expectSavedMedication(api, { name: "lido" });

  expect(api.requests.map(({ route }) => route)).not.toContain("GET /labels");
});

it("fills the name and set id, and leaves the dose", async () => {
  const api = await renderMedicationForm();
  await fillField("Dose", "thirty mL");

  await pressButton("Look up label");
  await pressButton(LABEL.name);

  await expectSavedMedication(api, {
    name: LABEL.name,
    labelSetId: LABEL.setId,
    dose: "thirty mL",
  });
});

it("clears the set id when the name is edited", async () => {
  const api = await renderMedicationForm();
  await pressButton("Look up label");
  await pressButton(LABEL.name);

  await fillField("Name", "Lidocaine 2% injection");

  await expectSavedMedication(api, { labelSetId: null });
});

it("hides the results of another drug while a search is pending", async () => {
  const api = await renderMedicationForm();
  await pressButton("Look up label");
  await screen.findByText(LABEL.name);
  api.setRoute("GET /labels", () => new Promise(() => {}));

  await fillField("Search medications", "heparin");

  expect(await screen.findByLabelText("Searching labels")).toBeOnTheScreen();
});

it("keeps free text when the lookup fails", async () => {
  const api = await renderMedicationForm();
  api.setRoute("GET /labels", buildErrorResponse(500, "internal_error"));

  await pressButton("Look up label");
  await screen.findByText("Couldn’t look that up");
  await pressButton("Use “lido”");

  await expectSavedMedication(api, { name: "lido", labelSetId: null });
});

it("offers the typed name, not the previous one, before the search starts", async () => {
  const api = await renderMedicationForm();
  api.setRoute("GET /labels", { data: { labels: [] } });
  await pressButton("Look up label");
  await screen.findByText("No matching label");

  fireEvent.changeText(screen.getByLabelText("Search medications"), "heparin");

  expect(screen.getByText("Use “heparin”")).toBeOnTheScreen();
});
