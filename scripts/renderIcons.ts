/** Renders the PNG files in assets/ from assets/mark.svg. */
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

const AMBER = "#F0AE2B";
const CHARCOAL = "#14100A";

// `markScale` is relative to the image. Android shows only the middle 2/3 of an adaptive icon.
const ICONS = [
  {
    name: "icon",
    size: 1024,
    markScale: 1,
    color: CHARCOAL,
    background: AMBER,
  },
  {
    name: "splash-icon",
    size: 512,
    markScale: 1,
    color: CHARCOAL,
    background: AMBER,
    radius: "25%",
  },
  { name: "adaptive-icon", size: 1024, markScale: 0.6, color: CHARCOAL },
  { name: "monochrome-icon", size: 1024, markScale: 0.6, color: "white" },
  { name: "notification-icon", size: 96, markScale: 1.4, color: "white" },
];

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync("assets/mark.svg", "utf8");
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
    args: ["--disable-background-networking"],
  });
  const page = await browser.newPage();
  for (const {
    name,
    size,
    markScale,
    color,
    background = "none",
    radius = "0",
  } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; color: ${color}; background: ${background}; border-radius: ${radius} }
        svg { display: block; scale: ${markScale} }
      </style>
      <div>${markSvg}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
