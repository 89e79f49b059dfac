import type { ReactNode } from "react";

import { useHasPainted } from "@/hooks/useMountStages";

/** Mounts the lower part of a screen during its transition, which therefore starts sooner. */
export function AfterFirstFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useHasPainted() ? children : null;
}
