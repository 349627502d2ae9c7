import { describe, expect, test } from "vitest";
import { hex as contrast } from "wcag-contrast";
import { darkColors, lightColors } from "./colors.ts";

const TONES = ["success", "warning", "danger", "info", "neutral"];
const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const textPairs = [
  ...pairs(
    ["text", "secondary", "muted", "accent", "danger"],
    ["page", "card", "inset", "pressed"],
  ),
  ...pairs(["success", "warning"], ["page", "card", "inset"]),
  ...TONES.flatMap((tone) => pairs([tone, "text", "secondary"], [`${tone}Tint`])),
  ...pairs(["onAction"], ["action", "actionPressed"]),
  ...pairs(["onDestructive"], ["destructive", "destructivePressed"]),
  ...pairs(
    ["onSummary", "summaryLabel", "summaryFigure", "summaryWarning"],
    ["summary", "summaryTile"],
  ),
  ["muted", "disabled"],
  ["card", "text"],
  ["card", "secondary"],
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("in the %s scheme", (_, colors) => {
  test.each(textPairs)("%s text on %s has a contrast of 4.5", (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["page", "card", "inset"])("an input's border on %s has a contrast of 3", (ground) => {
    expect(contrast(colors.inputBorder, colors[ground])).toBeGreaterThanOrEqual(3);
  });
});
