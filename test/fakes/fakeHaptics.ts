import type { Haptics } from "@/services/types";

interface FakeHaptics extends Haptics {
  readonly playedEffects: ("selection" | "success" | "warning")[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: FakeHaptics["playedEffects"] = [];
  return {
    playedEffects,
    playSelection: () => playedEffects.push("selection"),
    playSuccess: () => playedEffects.push("success"),
    playWarning: () => playedEffects.push("warning"),
  };
}
