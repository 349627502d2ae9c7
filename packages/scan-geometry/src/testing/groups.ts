import type { MarkName, Scale } from "../scanCase.ts";

export type Range = readonly [lowest: number, highest: number];
type Some<Item> = readonly [Item, ...Item[]];
type UnitKind = "pallet" | "crate" | "carton";

/** How a group's scans vary. Each scan draws evenly from every range and list. */
export type Recipe = {
  /** What is scanned, and by which scale. */
  jobs: Some<readonly [UnitKind, Scale["kind"]]>;
  roughChance: number;
  phoneHeightIn: Range;
  learnt: boolean;
  lensMm: Some<Range>;
  /** How far round from squarely facing one side. */
  turnDeg: Range;
  fill: Range;
  hasGravity: boolean;
  sidesIn: Record<"carton" | "crate", Range>;
  loadHeightIn: Range;
  /** How far the load reaches past its pallet all round, and the spread of each edge about that. */
  pastEdgeIn: Range;
  pastEdgeSpreadIn: number;
  /** The spread of the load's turn on its pallet. */
  twistDeg: number;
  /** Marks that are left out. */
  skipped: Some<readonly MarkName[]>;
  deckMarks: boolean;
  mistake: "none" | "stray mark" | "wrong pallet";
};

const PALLET = ["pallet", "pallet"] as const;
const CARTON_BY_SHEET = ["carton", "sheet"] as const;
const CARTON_BY_EDGE = ["carton", "edge"] as const;
const CRATE_BY_SHEET = ["crate", "sheet"] as const;
const CRATE_BY_EDGE = ["crate", "edge"] as const;
const CRATE_BY_HEIGHT = ["crate", "phoneHeight"] as const;

const USUAL: Recipe = {
  jobs: [
    PALLET,
    PALLET,
    CARTON_BY_SHEET,
    CARTON_BY_EDGE,
    CRATE_BY_SHEET,
    CRATE_BY_EDGE,
    CRATE_BY_HEIGHT,
  ],
  roughChance: 0.3,
  phoneHeightIn: [46, 66],
  learnt: true,
  lensMm: [[23, 29]],
  turnDeg: [20, 45],
  fill: [0.6, 0.9],
  hasGravity: true,
  sidesIn: { carton: [5, 32], crate: [22, 84] },
  loadHeightIn: [12, 90],
  pastEdgeIn: [-1, 0.5],
  pastEdgeSpreadIn: 1.2,
  twistDeg: 0.5,
  skipped: [[]],
  deckMarks: false,
  mistake: "none",
};

const FOUR_MARKS: Partial<Recipe> = { skipped: [["topLeft", "topRight", "topFar"]] };
const LOOSE_LOAD: Partial<Recipe> = { pastEdgeIn: [0, 0], pastEdgeSpreadIn: 3 };

const recipe = (changes: Partial<Recipe>): Recipe => ({ ...USUAL, ...changes });
const pallets = (changes: Partial<Recipe>) => recipe({ jobs: [PALLET], ...changes });

/** Scans made as the app's guide asks. */
export const USUAL_GROUPS = {
  "pallet, tidy": pallets({ roughChance: 0 }),
  "pallet, rough": pallets({ roughChance: 1 }),
  "pallet, tidy, deck marked": pallets({ roughChance: 0, deckMarks: true }),
  "pallet, tidy, four marks": pallets({
    roughChance: 0,
    ...FOUR_MARKS,
  }),
  "carton by sheet": recipe({ jobs: [CARTON_BY_SHEET] }),
  "carton by known edge": recipe({ jobs: [CARTON_BY_EDGE] }),
  "crate by sheet": recipe({ jobs: [CRATE_BY_SHEET] }),
  "crate by known edge": recipe({ jobs: [CRATE_BY_EDGE] }),
  "crate by learnt height": recipe({ jobs: [CRATE_BY_HEIGHT] }),
  "crate by default height": recipe({ jobs: [CRATE_BY_HEIGHT], learnt: false }),
};

/** Scans as docks also bring them. A group that names no unit mixes all units and scales. */
export const HARDER_GROUPS = {
  "half the size in the picture": recipe({ fill: [0.3, 0.45] }),
  "nearly face-on": recipe({ turnDeg: [3, 12] }),
  "load misses each edge by 3 in": pallets(LOOSE_LOAD),
  "the same, with four marks": pallets({ ...LOOSE_LOAD, ...FOUR_MARKS }),
  "load much smaller than its pallet": pallets({ pastEdgeIn: [-12, -5], loadHeightIn: [10, 45] }),
  "load much larger than its pallet": pallets({ pastEdgeIn: [4, 10], pastEdgeSpreadIn: 3 }),
  "load askew on its pallet": pallets({ pastEdgeIn: [-4, 0], twistDeg: 6 }),
  "bare pallet": pallets({
    loadHeightIn: [0, 0],
    pastEdgeIn: [0, 0],
    pastEdgeSpreadIn: 0,
    twistDeg: 0,
  }),
  "carton on a bench": recipe({ jobs: [CARTON_BY_SHEET, CARTON_BY_EDGE], phoneHeightIn: [14, 32] }),
  "parcel of 2 to 8 in, or crate up to 12 ft": recipe({
    jobs: [CARTON_BY_SHEET, CARTON_BY_EDGE, CRATE_BY_EDGE, CRATE_BY_HEIGHT],
    sidesIn: { carton: [2, 8], crate: [12, 144] },
  }),
  crouching: recipe({ jobs: [PALLET, CARTON_BY_SHEET, CRATE_BY_EDGE], phoneHeightIn: [24, 40] }),
  "ultra-wide or zoomed lens": recipe({
    lensMm: [
      [13, 16],
      [45, 77],
    ],
  }),
  "no gravity": recipe({ hasGravity: false }),
  "one corner hidden": recipe({
    skipped: [["floorLeft"], ["floorNear"], ["floorRight"], ["topLeft"], ["topNear"]],
  }),
  "crate with one floor mark": recipe({
    jobs: [CRATE_BY_HEIGHT],
    skipped: [["floorLeft", "floorRight"]],
  }),
  "one stray mark": recipe({ roughChance: 0, mistake: "stray mark" }),
  "wrong pallet size chosen": pallets({ roughChance: 0, mistake: "wrong pallet" }),
};
