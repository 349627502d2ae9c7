export type { Vector } from "../space/vector.ts";
export { lookAtBox, type BoxEdges, type BoxView, type Stance } from "./lookAtBox.ts";
export { generateScans, type SimulatedScan } from "./generateScans.ts";
export { HARDER_GROUPS, USUAL_GROUPS, type Recipe } from "./groups.ts";
export { judgeFit } from "./judgeFit.ts";
export { median, quantile, shareOf } from "../statistics.ts";
