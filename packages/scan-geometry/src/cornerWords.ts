import type { MarkName } from "./scanCase.ts";

/** What to call each mark after "the". */
export const CORNER_WORDS: Record<MarkName, string> = {
  floorLeft: "left floor corner",
  floorNear: "near floor corner",
  floorRight: "right floor corner",
  topLeft: "left top corner",
  topNear: "near top corner",
  topRight: "right top corner",
  topFar: "far top corner",
  deckLeft: "left deck corner",
  deckNear: "near deck corner",
  deckRight: "right deck corner",
  sheet1: "sheet's first corner",
  sheet2: "sheet's second corner",
  sheet3: "sheet's third corner",
  sheet4: "sheet's fourth corner",
};
