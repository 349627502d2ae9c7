export const FLOOR_MARKS = ["floorLeft", "floorNear", "floorRight"] as const;
export const TOP_MARKS = ["topNear", "topLeft", "topRight", "topFar"] as const;
/** Where a load's corners meet its pallet's deck. */
export const DECK_MARKS = ["deckLeft", "deckNear", "deckRight"] as const;
/** The corners of a sheet of paper on the floor, in order around it, from any corner. */
export const SHEET_MARKS = ["sheet1", "sheet2", "sheet3", "sheet4"] as const;
export const MARK_NAMES = [...FLOOR_MARKS, ...TOP_MARKS, ...DECK_MARKS, ...SHEET_MARKS] as const;

/** Corners are named as the person sees them, standing off the unit's near vertical edge. */
export type MarkName = (typeof MARK_NAMES)[number];

/** `[x, y]` in pixels of the upright picture. A hidden or skipped corner is absent. */
export type Marks = Partial<Record<MarkName, readonly [number, number]>>;

/** Points down, in camera axes: x right, y down, z forward. Its length does not matter. */
export type Gravity = readonly [number, number, number];

export type ImageSize = { widthPx: number; heightPx: number };

/** A place in a picture, in pixels from its top left corner. */
export type Pixel = { x: number; y: number };

export type PalletScale = {
  kind: "pallet";
  lengthIn: number;
  widthIn: number;
  /** The person says that nothing overhangs, so the footprint reads exactly the pallet's. */
  loadWithin?: boolean;
};
export type SheetScale = { kind: "sheet"; lengthIn: number; widthIn: number };
export type EdgeScale = { kind: "edge"; edge: "left" | "right" | "height"; lengthIn: number };
export type PhoneHeightScale = {
  kind: "phoneHeight";
  heightIn: number;
  /** False for the default height, which never reads as confident. */
  learnt: boolean;
  /** How much this person's height varies between scans, as a standard deviation. */
  spreadIn?: number;
};

/** What gives the picture its size. */
export type Scale = PalletScale | SheetScale | EdgeScale | PhoneHeightScale;

/** Everything that the Scan screen knows at the moment of fitting. */
export type ScanCase = {
  /** On a `pallet` the load may miss the floor corners; anything else is one box. */
  handlingUnit: "pallet" | "crate" | "carton" | "other";
  /** The upright picture. The lens looks through its centre. */
  image: ImageSize;
  /** What the picture's metadata gives, in pixels of `image`. It can be wrong. */
  focalPx: number | null;
  gravity: Gravity | null;
  /** Only the marks that the person placed or moved. */
  marks: Marks;
  scale: Scale;
};
