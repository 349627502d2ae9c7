export type { Vector } from "../space/vector.ts";
export { lookAtBox, type BoxEdges, type BoxView, type Stance } from "./lookAtBox.ts";
