import { act, renderHook } from "@testing-library/react-native";

import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useCanMountOffscreen, useHasPainted } from "@/hooks/useMountStages";

jest.unmock("@/hooks/useAfterPaint");
jest.useFakeTimers();

function advanceFrame() {
  act(() => jest.runOnlyPendingTimers());
}

describe("useAfterPaint", () => {
  it("keeps the previous value until the next frame", () => {
    const { result, rerender } = renderHook(useAfterPaint, {
      initialProps: "old",
    });

    rerender("new");

    expect(result.current).toBe("old");
  });

  it("returns the new value after that frame", () => {
    const { result, rerender } = renderHook(useAfterPaint, {
      initialProps: "old",
    });
    rerender("new");

    advanceFrame();

    expect(result.current).toBe("new");
  });
});

describe("useHasPainted", () => {
  it("is false in the first frame", () => {
    const { result } = renderHook(() => useHasPainted());

    expect(result.current).toBe(false);
  });

  it("is true in the second frame", () => {
    const { result } = renderHook(() => useHasPainted());

    advanceFrame();

    expect(result.current).toBe(true);
  });
});

describe("useCanMountOffscreen", () => {
  it("is false in the second frame", () => {
    const { result } = renderHook(useCanMountOffscreen);

    advanceFrame();

    expect(result.current).toBe(false);
  });

  it("is true in the third frame", () => {
    const { result } = renderHook(useCanMountOffscreen);

    advanceFrame();
    advanceFrame();

    expect(result.current).toBe(true);
  });
});
