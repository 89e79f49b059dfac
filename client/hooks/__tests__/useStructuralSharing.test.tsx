import { renderHook } from "@testing-library/react-native";

import { useStructuralSharing } from "@/hooks/useStructuralSharing";

const LINES = [{ status: null }, { status: null }];

function renderChangedLines() {
  const { result, rerender } = renderHook(useStructuralSharing, {
    initialProps: LINES,
  });
  rerender([{ status: null }, { status: "picked" }]);
  return result.current;
}

it("keeps the identity of an unchanged element", () => {
  expect(renderChangedLines()[0]).toBe(LINES[0]);
});

it("returns the new value of a changed element", () => {
  expect(renderChangedLines()[1]).toEqual({ status: "picked" });
});
