import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { useRecordStore } from "@/stores/recordStore";
import { getStoredCases, renderCaseDetail } from "@test/caseScreens";
import { setUpClock } from "@test/clock";
import { buildCard, buildCardItem } from "@test/factories/cards";
import { buildCompletedCase } from "@test/factories/cases";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { setUpTimeZone } from "@test/timeZone";

setUpTimeZone("UTC");
setUpClock("2027-01-12T11:00");

const bag = buildCardItem({ name: "Specimen bag" });
const card = buildCard({
  items: [bag, buildCardItem({ name: "Catheter", holdQuantity: 1 })],
});

describe("the review", () => {
  async function renderReview() {
    await renderCaseDetail(buildCompletedCase({ cardId: card.id }), {
      cards: [card],
    });
    await pressButton(/Review unused items/);
  }

  it("lists only the items that are opened", async () => {
    await renderReview();

    expect(await screen.findByRole("checkbox")).toHaveTextContent(
      "Specimen bag",
    );
  });

  it("stores the items marked unused", async () => {
    await renderReview();

    await userEvent.press(await screen.findByRole("checkbox"));
    await pressButton("Save 1 unused item");

    expect(
      await screen.findByText("Reviewed · 1 item unused"),
    ).toBeOnTheScreen();
    expect(getStoredCases()).toMatchObject([{ unusedItemIds: [bag.id] }]);
  });

  it("counts a case in which everything was used as reviewed", async () => {
    await renderReview();

    await pressButton("Everything was used");

    expect(
      await screen.findByText("Reviewed · 0 items unused"),
    ).toBeOnTheScreen();
  });

  it("asks before discarding marked items", async () => {
    await renderReview();
    await userEvent.press(await screen.findByRole("checkbox"));

    await pressButton("Back");

    expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
  });
});

describe("a hold suggestion", () => {
  const SUGGESTION = "Opened but not used in 3 of your last 4 reviewed cases.";

  async function renderSuggestion() {
    const cases = [[bag.id], [], [bag.id], [bag.id]].map((unusedItemIds) =>
      buildCompletedCase({
        cardId: card.id,
        unusedItemIds,
        reviewedAt: "2027-01-12T10:05:00.000Z",
      }),
    );
    await renderApp({ cards: [card], cases });
    await pressButton(/Laparoscopic cholecystectomy/);
    await screen.findByText(SUGGESTION);
  }

  async function acceptSuggestion() {
    await renderSuggestion();
    await pressButton("Move to hold");
    await screen.findByText("Specimen bag moved to hold");
  }

  it("moves the item to hold in one tap", async () => {
    await acceptSuggestion();

    expect(useRecordStore.getState().cards.get(card.id)?.items[0]).toEqual({
      ...bag,
      holdQuantity: 1,
    });
    expect(screen.queryByText(SUGGESTION)).not.toBeOnTheScreen();
  });

  it("leaves the card unchanged when dismissed", async () => {
    await renderSuggestion();

    await pressButton("Dismiss");

    await waitFor(() =>
      expect(screen.queryByText(SUGGESTION)).not.toBeOnTheScreen(),
    );
    expect(useRecordStore.getState().cards.get(card.id)?.items).toEqual(
      card.items,
    );
  });

  it("returns on Undo", async () => {
    await acceptSuggestion();

    await pressButton("Undo");

    expect(await screen.findByText(SUGGESTION)).toBeOnTheScreen();
  });
});
