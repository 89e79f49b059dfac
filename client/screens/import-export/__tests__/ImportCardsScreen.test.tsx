import { act, screen, userEvent } from "@testing-library/react-native";

import type { Card } from "@/lib/cards/cardSchema";
import { useRecordStore } from "@/stores/recordStore";
import { buildCard } from "@test/factories/cards";
import {
  buildCsv,
  buildItemRows,
  buildWorkbook,
  MANGLED_SIZE_CELL,
} from "@test/factories/spreadsheets";
import { fillField, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const CSV = `Surgeon,Procedure,Item,Qty,Bin
Dr. Rivera,Lap chole,Trocar,3,A12
Dr. Rivera,Hernia,Mesh,1,B7`;

const WORKBOOK = buildWorkbook({
  "Lap chole": [
    ["Item", "Size"],
    ["Vicryl", MANGLED_SIZE_CELL],
  ],
});

async function openImport(cards: Card[] = [], overrides = {}) {
  const { services } = await renderApp({ cards, services: overrides });
  await pressButton("Manage cards");
  await pressButton("Import and export");
  await pressButton(/^Import cards/);
  return services;
}

async function chooseFile(
  name: string,
  content: string | Uint8Array,
  cards?: Card[],
) {
  const services = await openImport(cards);
  services.filePicker.setPickedFile(name, content);
  await pressButton(/Choose a file/);
  return services;
}

async function openPreview(csv = CSV, cards?: Card[]) {
  const services = await chooseFile("cards.csv", csv, cards);
  await pressButton("Continue");
  await screen.findByRole("heading", { name: "Preview" });
  return services;
}

function getStoredCards() {
  return [...useRecordStore.getState().cards.values()];
}

async function confirmImport() {
  await pressButton(/^Import \d+ cards?$/);
  await screen.findByText(/^\d+ cards? imported$/);
  return getStoredCards();
}

describe("choosing a source", () => {
  it("names the cause when a file cannot be read", async () => {
    await chooseFile("cards.csv", Buffer.from("Item\n50 µg", "latin1"));

    expect(await screen.findByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
  });

  it("deletes the picker's copy of the file once it is read", async () => {
    const deleteCachedFiles = jest.fn();
    const services = await openImport([], { deleteCachedFiles });
    services.filePicker.setPickedFile("cards.csv", CSV);

    await pressButton(/Choose a file/);

    await screen.findByText("Check the columns");
    expect(deleteCachedFiles).toHaveBeenCalled();
  });

  it("says so when the clipboard is empty", async () => {
    await openImport();

    await pressButton(/Paste rows/);

    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  it("shows progress, and cancels without an error", async () => {
    const services = await openImport();
    let resolveBytes: (bytes: Uint8Array) => void;
    const readBytes = () =>
      new Promise<Uint8Array>((resolve) => (resolveBytes = resolve));
    jest
      .spyOn(services.filePicker, "pickSpreadsheet")
      .mockResolvedValue({ name: "cards.xlsx", byteCount: 1, readBytes });
    await pressButton(/Choose a file/);
    await screen.findByRole("progressbar", { name: "Reading rows" });

    await pressButton("Cancel");
    await act(async () => resolveBytes(WORKBOOK));

    expect(
      await screen.findByRole("button", { name: /Choose a file/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Can’t import this")).toBeNull();
  });
});

describe("checking the columns", () => {
  it("imports with the corrected mapping", async () => {
    await chooseFile("cards.csv", CSV);

    await pressButton("Bin: Not imported");
    await pressButton("Item note");
    await pressButton("Continue");

    expect(await confirmImport()).toMatchObject([
      { items: [{ note: "A12" }] },
      { items: [{ note: "B7" }] },
    ]);
  });

  it("cannot continue without an item column", async () => {
    await chooseFile("cards.csv", CSV);

    await pressButton("Item: Item");
    await pressButton("Don’t import");

    expect(screen.getByText("Which column has the items?")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("maps sheets with different headers separately", async () => {
    await chooseFile(
      "cards.xlsx",
      buildWorkbook({ Hernia: [["Item"]], Knee: [["supply_name"]] }),
    );

    await userEvent.press(await screen.findByText("Knee"));

    expect(
      screen.getByRole("button", { name: "supply_name: Item" }),
    ).toBeOnTheScreen();
  });
});

describe("answering what is missing", () => {
  it("imports pasted rows under the typed surgeon and procedure", async () => {
    const services = await openImport();
    services.clipboard.text = "Trocar\t3\nGauze\t2";
    await pressButton(/Paste rows/);
    await pressButton("Continue");

    await fillField("Surgeon", "Dr. Tanaka");
    await fillField("Procedure", "Appendectomy");
    await pressButton("Continue");

    expect(await confirmImport()).toMatchObject([
      {
        surgeonName: "Dr. Tanaka",
        procedure: "Appendectomy",
        items: [{ name: "Trocar", quantity: 3 }, { name: "Gauze" }],
      },
    ]);
  });

  it("names the limit of an answer that is too long", async () => {
    await chooseFile("cards.xlsx", WORKBOOK);
    await pressButton("Continue");

    await fillField("Surgeon", "x".repeat(81));

    expect(screen.getByText("Use at most 80 characters.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("keeps the answers after going back from the preview", async () => {
    await chooseFile("cards.xlsx", WORKBOOK);
    await pressButton("Continue");
    await fillField("Surgeon", "Dr. Tanaka");
    await pressButton("Continue");
    await screen.findByRole("button", { name: "Import 1 card" });

    await pressButton("Back");

    expect(await screen.findByLabelText("Surgeon")).toHaveDisplayValue(
      "Dr. Tanaka",
    );
  });
});

describe("the preview", () => {
  it("saves nothing until confirmed", async () => {
    await openPreview();
    expect(getStoredCards()).toEqual([]);

    expect(await confirmImport()).toMatchObject([
      { procedure: "Lap chole", teamId: null },
      { procedure: "Hernia", teamId: null },
    ]);
  });

  it("opens on the problems when a row is left out", async () => {
    await openPreview(`${CSV}\nDr. Rivera,Hernia,,2`);

    expect(await screen.findByText("Row 4")).toBeOnTheScreen();
    expect(screen.getByText("The row has no item name.")).toBeOnTheScreen();
  });

  it("shows a card's items", async () => {
    await openPreview();

    await pressButton("View Hernia");

    expect(await screen.findByText("Mesh")).toBeOnTheScreen();
  });

  it("leaves out a card that the user unticks", async () => {
    await openPreview();

    await userEvent.press(
      await screen.findByRole("checkbox", { name: /Lap chole/ }),
    );

    expect(await confirmImport()).toMatchObject([{ procedure: "Hernia" }]);
  });

  it("flags and skips a card that already exists", async () => {
    await openPreview(CSV, [buildCard({ procedure: "Hernia" })]);

    expect(await screen.findByText("Already exists")).toBeOnTheScreen();
    expect(await confirmImport()).toHaveLength(2);
  });

  it("adds an existing card as a copy on request", async () => {
    const existingCard = buildCard({ procedure: "Hernia" });
    await openPreview(CSV, [existingCard]);

    await pressButton("Import copies too");

    expect(await confirmImport()).toMatchObject([
      { id: existingCard.id, items: [] },
      { procedure: "Lap chole" },
      { procedure: "Hernia" },
    ]);
  });

  it("restores a suture size on request", async () => {
    await openPreview(
      "Surgeon,Procedure,Item,Size\nDr. Rivera,Hernia,Vicryl,Mar-00",
    );

    await pressButton("Change back");
    await screen.findByText("1 suture size changed back");

    expect(await confirmImport()).toMatchObject([
      { items: [{ name: "3-0 Vicryl" }] },
    ]);
  });

  it("finishes a failed save without duplicates", async () => {
    const { keyValueStore } = await openPreview(
      buildCsv(buildItemRows(30 * 25)),
    );
    keyValueStore.onWrite = () => {
      if (getStoredCards().length > 0) throw new Error("The disk is full.");
    };
    await pressButton("Import 30 cards");
    await screen.findByText("The import didn’t finish");

    keyValueStore.onWrite = () => undefined;

    expect(await confirmImport()).toHaveLength(30);
  });
});
