import { act, render } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { Sheet } from "@/components/Sheet";
import { renderApp } from "@test/renderApp";

async function renderSheet({ isForm = false } = {}) {
  const onClose = jest.fn();
  await renderApp();
  render(<Sheet title="Title" isForm={isForm} onClose={onClose} />);
  return onClose;
}

async function swipeDown(gesture) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("sheetSwipe"), [gesture]),
  );
}

it("closes on a long swipe", async () => {
  const onClose = await renderSheet();

  await swipeDown({ translationY: 200, velocityY: 0 });

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes on a short, fast swipe", async () => {
  const onClose = await renderSheet();

  await swipeDown({ translationY: 30, velocityY: 1500 });

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("stays open after a short, slow swipe", async () => {
  const onClose = await renderSheet();

  await swipeDown({ translationY: 30, velocityY: 100 });

  expect(onClose).not.toHaveBeenCalled();
});

it("ignores a swipe on a form", async () => {
  const onClose = await renderSheet({ isForm: true });

  await swipeDown({ translationY: 200, velocityY: 1500 });

  expect(onClose).not.toHaveBeenCalled();
});
