import { fileURLToPath } from "node:url";
import { brandMark } from "@cubeslip/design-tokens";
import { launchChromium } from "./chromium.ts";

const SIDE_PX = 1024;

const { tile, faces, viewBox } = brandMark;
const ICONS = [
  { fileName: "icon.png", shapes: faces, viewBox, ground: tile.fill },
  // Android crops the outer third of an adaptive icon.
  { fileName: "adaptive-icon.png", shapes: faces, viewBox: "-25 -25 150 150", ground: "none" },
  { fileName: "splash.png", shapes: [tile, ...faces], viewBox, ground: "none" },
];

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: SIDE_PX, height: SIDE_PX } });
for (const icon of ICONS) {
  const paths = icon.shapes.map(
    ({ path, fill }) => `<path d="${path}" fill="${fill}" fill-rule="evenodd"/>`,
  );
  await page.setContent(
    `<svg viewBox="${icon.viewBox}" style="position: fixed; inset: 0; background: ${icon.ground}">${paths.join("")}</svg>`,
  );
  const path = fileURLToPath(new URL(`../apps/mobile/assets/${icon.fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: icon.ground === "none" });
}
await browser.close();
