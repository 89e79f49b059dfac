import type { ReactElement } from "react";
import { Path, Rect, Svg } from "react-native-svg";

import { useColors } from "@/theme";

/** Scrubset's mark: a ticked card on a second card. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { accentFill, onAccentFill } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={accentFill} />
      <Rect
        x={13.5}
        y={16}
        width={27}
        height={35}
        rx={5}
        fill={onAccentFill}
        opacity={0.36}
        transform="rotate(-10 27 33.5)"
      />
      <Rect x={21} y={12} width={31} height={40} rx={5} fill={onAccentFill} />
      <Path
        d="M29 27l5.2 5.2L44 21.5M29.5 42h14"
        fill="none"
        stroke={accentFill}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
