import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { openEditor, openNewCard } from "@test/cardEditor";
import { fillField, pressButton } from "@test/interactions";
import { restartApp } from "@test/renderApp";

function listDraftKeys(services) {
  return [...services.keyValueStore.values.keys()].filter((key) =>
    key.includes("drafts/"),
  );
}

it("restores unsaved input after a restart", async () => {
  const { services } = await openNewCard();
  await fillField("Procedure", "Appendectomy");
  await waitFor(() => expect(listDraftKeys(services)).toHaveLength(1));

  await restartApp(services);
  await pressButton("New card");

  expect(await screen.findByLabelText("Procedure")).toHaveDisplayValue(
    "Appendectomy",
  );
});

it("stores the draft without its delay when the app goes to the background", async () => {
  const { services } = await openNewCard();
  fireEvent.changeText(screen.getByLabelText("Procedure"), "Appendectomy");

  services.appState.setIsForeground(false);
  await restartApp(services);

  await pressButton("New card");
  expect(await screen.findByLabelText("Procedure")).toHaveDisplayValue(
    "Appendectomy",
  );
});

it("keeps the input when leaving is declined", async () => {
  await openNewCard();
  await fillField("Procedure", "Appendectomy");

  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Procedure")).toHaveDisplayValue("Appendectomy");
});

it.each([[["Save"]], [["Cancel", "Discard changes"]]])(
  "removes the draft after %j",
  async (buttonNames) => {
    const { services } = await openEditor();
    await fillField("General notes", "Warm the saline");
    await waitFor(() => expect(listDraftKeys(services)).toHaveLength(1));

    for (const name of buttonNames) await pressButton(name);

    await waitFor(() => expect(listDraftKeys(services)).toEqual([]));
  },
);
