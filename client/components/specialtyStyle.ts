import type { ColorName, IconName } from "@/theme";

interface SpecialtyStyle {
  icon: IconName;
  color: ColorName;
}

const STYLES_BY_PATTERN: [RegExp, SpecialtyStyle][] = [
  [/\b(neuro|spin)/i, { icon: "brain", color: "violet" }],
  [/\b(ortho|podia|sport)/i, { icon: "bone", color: "sky" }],
  [/\b(ob|gyn)/i, { icon: "baby", color: "pink" }],
  [/\b(cardi|vasc|thora)/i, { icon: "heart-pulse", color: "rose" }],
  [/\buro/i, { icon: "droplets", color: "olive" }],
  [/\b(ent\b|oto)/i, { icon: "ear", color: "peach" }],
  [/\b(eye|ophth)/i, { icon: "eye", color: "sky" }],
  [/\b(plastic|hand)/i, { icon: "hand", color: "peach" }],
  [/\b(gen|colo|baria|trauma)/i, { icon: "slice", color: "teal" }],
];

const DEFAULT_STYLE: SpecialtyStyle = {
  icon: "clipboard-list",
  color: "slate",
};

/** Returns the icon and hue for the free-text `specialty`. */
export function getSpecialtyStyle(specialty: string | null): SpecialtyStyle {
  const match = STYLES_BY_PATTERN.find(([pattern]) =>
    pattern.test(specialty ?? ""),
  );
  return match?.[1] ?? DEFAULT_STYLE;
}
