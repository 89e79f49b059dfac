import type { LucideIcon } from "lucide-react-native";
import Baby from "lucide-react-native/icons/baby";
import Bone from "lucide-react-native/icons/bone";
import Brain from "lucide-react-native/icons/brain";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Droplets from "lucide-react-native/icons/droplets";
import Ear from "lucide-react-native/icons/ear";
import Eye from "lucide-react-native/icons/eye";
import Hand from "lucide-react-native/icons/hand";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Slice from "lucide-react-native/icons/slice";

import type { ColorName } from "@/theme";

interface SpecialtyStyle {
  icon: LucideIcon;
  color: ColorName;
}

const STYLES_BY_PATTERN: [RegExp, SpecialtyStyle][] = [
  [/\b(neuro|spin)/i, { icon: Brain, color: "violet" }],
  [/\b(ortho|podia|sport)/i, { icon: Bone, color: "sky" }],
  [/\b(ob|gyn)/i, { icon: Baby, color: "pink" }],
  [/\b(cardi|vasc|thora)/i, { icon: HeartPulse, color: "rose" }],
  [/\buro/i, { icon: Droplets, color: "olive" }],
  [/\b(ent\b|oto)/i, { icon: Ear, color: "peach" }],
  [/\b(eye|ophth)/i, { icon: Eye, color: "sky" }],
  [/\b(plastic|hand)/i, { icon: Hand, color: "peach" }],
  [/\b(gen|colo|baria|trauma)/i, { icon: Slice, color: "teal" }],
];

const DEFAULT_STYLE: SpecialtyStyle = { icon: ClipboardList, color: "slate" };

/** Returns the icon and hue for the free-text `specialty`. */
export function getSpecialtyStyle(specialty: string | null): SpecialtyStyle {
  const match = STYLES_BY_PATTERN.find(([pattern]) =>
    pattern.test(specialty ?? ""),
  );
  return match?.[1] ?? DEFAULT_STYLE;
}
