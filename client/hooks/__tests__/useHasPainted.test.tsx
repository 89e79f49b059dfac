import { act, renderHook } from "@testing-library/react-native";

import { useCanMountOffscreen } from "@/hooks/useCanMountOffscreen";
import { useHasPainted } from "@/hooks/useHasPainted";

jest.unmock("@/hooks/useHasPainted");
jest.useFakeTimers();

function advanceFrame() {
  act(() => jest.runOnlyPendingTimers());
}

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
