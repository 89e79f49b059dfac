import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { renderCaseDetail, renderSchedule } from "@test/caseScreens";
import { setUpClock } from "@test/clock";
import { buildCard, buildCardItem } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";
import { createFakeServices } from "@test/fakes/fakeServices";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { setUpTimeZone } from "@test/timeZone";

// The browser's `fontScale` is always 1, so the screenshots do not reach this code.

setUpTimeZone("UTC");
setUpClock("2027-01-12T07:00");

function getClosestStyleValue(element, property) {
  const style = StyleSheet.flatten(element.props.style);
  return style?.[property] ?? getClosestStyleValue(element.parent, property);
}

it("opens the calendar on one week, to leave room for the cases", async () => {
  await renderSchedule({ fontScale: 2 });

  expect(await screen.findAllByRole("radio", { name: /January/ })).toHaveLength(
    7,
  );
});

it("doubles the width of a column of 12-hour times", async () => {
  const localeSettings = {
    ...createFakeServices().getLocaleSettings(),
    uses24HourClock: false,
  };
  await renderSchedule({
    fontScale: 2,
    cases: [buildCase()],
    services: { getLocaleSettings: () => localeSettings },
  });

  const startTime = await screen.findByText(/^8:00\sAM$/);

  expect(getClosestStyleValue(startTime, "minWidth")).toBe(156);
});

it("doubles the width that a pick list keeps for an item's name", async () => {
  const card = buildCard({ items: [buildCardItem({ name: "Trocar" })] });
  await renderCaseDetail(buildCase({ cardId: card.id }), {
    fontScale: 2,
    cards: [card],
  });
  await pressButton(/^Pick list/);

  const itemName = await screen.findByText("Trocar");

  expect(getClosestStyleValue(itemName, "flexBasis")).toBe(224);
});

it("shortens a search field's placeholder", async () => {
  const { user } = await renderApp({ fontScale: 2 });

  await user.press(screen.getByRole("tab", { name: "Library" }));

  expect(screen.getByRole("searchbox")).toHaveProp("placeholder", "Search");
});
