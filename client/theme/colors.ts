const darkColors = {
  background: "#0D1015",
  surface: "#171C23",
  surfaceRaised: "#212731",
  border: "#2C333E",
  controlBorder: "#6B7684",
  text: "#E8EDF3",
  textMuted: "#A3ADB9",
  accentFill: "#F0AE2B",
  onAccentFill: "#14100A",
  accentText: "#F0AE2B",
  success: "#56D37C",
  warning: "#FF9A57",
  danger: "#FF8078",
  info: "#72B4FF",
  teal: "#7DD3C8",
  sky: "#8EC5FF",
  rose: "#FF9DAA",
  violet: "#C9B2FF",
  pink: "#F7A8D8",
  olive: "#D5DB7A",
  peach: "#FFBE8A",
  slate: "#A9B6C8",
  scrim: "#000000A6",
  shadow: "#00000066",
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  background: "#F4F6F8",
  surface: "#FFFFFF",
  surfaceRaised: "#E9EDF1",
  border: "#D9DFE6",
  controlBorder: "#7A8592",
  text: "#1A1F26",
  textMuted: "#535D69",
  accentFill: "#F0AE2B",
  onAccentFill: "#14100A",
  accentText: "#855600",
  success: "#14702F",
  warning: "#A6440A",
  danger: "#BE1E2B",
  info: "#0A5CC2",
  teal: "#0B6E64",
  sky: "#0A5CC2",
  rose: "#B4233F",
  violet: "#6A3FCF",
  pink: "#A62A78",
  olive: "#5F6600",
  peach: "#9A4A08",
  slate: "#4C5A6E",
  scrim: "#0D101580",
  shadow: "#0D101533",
};

export const colorSchemes = { dark: darkColors, light: lightColors };

export type ColorScheme = keyof typeof colorSchemes;

/** The colours of suture packets, the same in both schemes. */
export const packetColors = {
  violet: "#9B7BEA",
  coral: "#F2917B",
  silver: "#A9B2BC",
  yellow: "#E8CF45",
  tan: "#C9A678",
  red: "#E2574F",
  gold: "#C99A2E",
  lightBlue: "#8CC8F0",
  mint: "#72D1A8",
  blue: "#3F74D9",
  orange: "#F08A3C",
  turquoise: "#3CC1C4",
  mustard: "#BFA133",
  white: "#D5DAE0",
};

/** Returns the `#RRGGBB` value `color` at 12% opacity. */
export function getTint(color: string): string {
  return `${color}1F`;
}
