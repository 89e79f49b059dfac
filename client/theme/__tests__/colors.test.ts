import { colorSchemes } from "../colors";

const TEXT_COLORS = [
  "text",
  "textMuted",
  "accentText",
  "success",
  "warning",
  "danger",
  "info",
  "teal",
  "sky",
  "rose",
  "violet",
  "pink",
  "olive",
  "peach",
  "slate",
];
const BACKGROUNDS = ["background", "surface", "surfaceRaised"];

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(colorSchemes))(
  "the %s scheme",
  (_name, colors) => {
    it.each(BACKGROUNDS)("has 5:1 text contrast on %s", (background) => {
      const failingColors = TEXT_COLORS.filter(
        (name) => getContrastRatio(colors[name], colors[background]) < 5,
      );

      expect(failingColors).toEqual([]);
    });
  },
);
