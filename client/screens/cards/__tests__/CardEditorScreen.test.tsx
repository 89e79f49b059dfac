import { act, fireEvent, screen } from "@testing-library/react-native";

import { openEditor, openNewCard } from "@test/cardEditor";
import { buildCard, buildCardItem, buildSteps } from "@test/factories/cards";
import { fillField, pressButton } from "@test/interactions";

it("re-renders only the field that is being typed in", async () => {
  await openEditor({ steps: buildSteps("Prep") });
  const labels = ["Procedure", "Gloves", "Music", "Step 1", "General notes"];
  // The first change also arms the leave guard, which renders the screen.
  await fillField("Music", "J");
  const previousProps = labels.map(
    (label) => screen.getByLabelText(label).props,
  );

  await act(async () =>
    fireEvent.changeText(screen.getByLabelText("Music"), "Ja"),
  );

  const renderedLabels = labels.filter(
    (label, index) =>
      screen.getByLabelText(label).props !== previousProps[index],
  );
  expect(renderedLabels).toEqual(["Music"]);
});

describe("saving", () => {
  it("saves once and stays on the detail when Save is double-tapped", async () => {
    const { services } = await openEditor();
    const playSuccess = jest.spyOn(services.haptics, "playSuccess");
    await fillField("Procedure", "Appendectomy");
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    expect(
      await screen.findByRole("heading", { name: "Appendectomy" }),
    ).toBeOnTheScreen();
    expect(playSuccess).toHaveBeenCalledTimes(1);
  });

  it("shows its progress until the card is stored", async () => {
    const { services } = await openEditor();
    await fillField("Procedure", "Appendectomy");
    let finishWrites;
    const pendingWrite = new Promise((resolve) => (finishWrites = resolve));
    services.keyValueStore.onWrite = () => pendingWrite;

    await pressButton("Save");
    expect(screen.getByRole("heading", { name: "Saving…" })).toBeOnTheScreen();
    await act(async () => finishWrites());

    expect(
      await screen.findByRole("heading", { name: "Appendectomy" }),
    ).toBeOnTheScreen();
  });

  it("opens the new card's detail", async () => {
    await openNewCard();
    await fillField("Procedure", "Appendectomy");
    await fillField("Surgeon", "Dr. Rivera");

    await pressButton("Save");

    expect(
      await screen.findByRole("heading", { name: "Appendectomy" }),
    ).toBeOnTheScreen();
  });

  it("names each missing field", async () => {
    await openNewCard();

    await pressButton("Save");

    expect(await screen.findByText("Enter the procedure.")).toBeOnTheScreen();
    expect(screen.getByText("Enter the surgeon.")).toBeOnTheScreen();
  });

  it("keeps text past a limit and names the limit", async () => {
    const procedure = "x".repeat(121);
    await openEditor();
    await fillField("Procedure", procedure);

    await pressButton("Save");

    expect(
      await screen.findByText("Use at most 120 characters."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Procedure")).toHaveDisplayValue(procedure);
  });

  it("keeps the form when storage is full", async () => {
    const { services } = await openEditor();
    await fillField("Music", "Jazz");
    services.keyValueStore.onWrite = () => {
      throw new Error("Disk full");
    };

    await pressButton("Save");

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Music")).toHaveDisplayValue("Jazz");
  });
});

describe("steps and items", () => {
  it("reorders steps with buttons", async () => {
    await openEditor({ steps: buildSteps("Drape", "Prep") });

    await pressButton("Move step 2 up");
    await pressButton("Save");

    expect(await screen.findByLabelText("Step 1: Prep")).toBeOnTheScreen();
  });

  it("restores a removed step on Undo", async () => {
    await openEditor({ steps: buildSteps("Prep", "Drape") });
    await pressButton("Remove step 1");

    await pressButton("Undo");

    expect(screen.getByLabelText("Step 1")).toHaveDisplayValue("Prep");
  });

  it("shows a medication's dose exactly as typed", async () => {
    await openEditor();
    await pressButton("Add medication");
    await fillField("Name", "Bupivacaine");
    await fillField("Dose", "0.25% 30 mL");

    await pressButton("Add to card");

    expect(await screen.findByText("0.25% 30 mL")).toBeOnTheScreen();
  });

  it("adds several medications without closing the sheet", async () => {
    await openEditor();
    await pressButton("Add medication");
    await fillField("Name", "Cefazolin");

    await pressButton("Add, then start another");
    await screen.findByText("Added Cefazolin.");
    await fillField("Name", "Heparin");
    await pressButton("Add to card");

    expect(await screen.findByText("Heparin")).toBeOnTheScreen();
    expect(screen.getByText("Cefazolin")).toBeOnTheScreen();
  });

  it("removes the shown item after two rows are tapped at once", async () => {
    await openEditor({
      items: [
        buildCardItem({ name: "Trocar" }),
        buildCardItem({ name: "Clip" }),
      ],
    });
    const rows = screen.getAllByRole("button", { name: /quantity 1/ });
    rows.forEach((row) => fireEvent.press(row));

    await pressButton("Remove from card");

    expect(await screen.findByText("Removed Trocar")).toBeOnTheScreen();
  });

  it("lowers the hold with the quantity", async () => {
    await openEditor({
      items: [buildCardItem({ quantity: 2, holdQuantity: 2 })],
    });
    await pressButton(/Specimen bag/);

    await pressButton("Decrease quantity");
    await pressButton("Save item");

    expect(
      await screen.findByLabelText("Specimen bag, quantity 1, Hold"),
    ).toBeOnTheScreen();
  });
});

describe("a surgeon's details", () => {
  it("are offered for a known surgeon", async () => {
    await openNewCard({
      cards: [buildCard({ gloveSize: "7.5", hand: "left" })],
    });
    await pressButton("Dr. Rivera");

    await pressButton("Use these details");

    expect(screen.getByLabelText("Gloves")).toHaveDisplayValue("7.5");
    expect(screen.getByRole("radio", { name: "Left" })).toBeChecked();
  });

  it("fill the specialty and the facility only where empty", async () => {
    await openNewCard({
      cards: [buildCard({ specialty: "General", facilityName: "Riverside" })],
    });
    await pressButton("Dr. Rivera");
    await fillField("Facility", "Mercy West");

    await pressButton("Use these details");

    expect(screen.getByLabelText("Specialty")).toHaveDisplayValue("General");
    expect(screen.getByLabelText("Facility")).toHaveDisplayValue("Mercy West");
  });

  it("can be applied to the surgeon's other cards", async () => {
    await openEditor({ gloveSize: "7" }, [
      buildCard({ procedure: "Appendectomy", gloveSize: "7" }),
      buildCard({ procedure: "Arthroscopy", surgeonName: "Dr. Tanaka" }),
    ]);
    await fillField("Gloves", "8");
    await pressButton("Save");

    await pressButton("Apply to 1 other card");
    await pressButton("Back");

    expect(await screen.findByText("Dr. Rivera · Gloves 8")).toBeOnTheScreen();
  });
});
