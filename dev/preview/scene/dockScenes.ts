import { lookAtBox, type BoxEdges, type Stance } from "@cubeslip/scan-geometry/testing";
import { block, cylinder, panel, parts, patch, type Shape } from "./solids.ts";

const WOOD = { hue: 38, saturation: 42, lightness: 66 };
const CARDBOARD = { hue: 30, saturation: 46, lightness: 56 };
const BLUE_STEEL = { hue: 212, saturation: 55, lightness: 40 };
const CONCRETE = "#8d939b";
const DECK_HEIGHT_IN = 5.5;
const WALL_IN = 190;

export const SCENE_LENS_MM = 26;

const WAREHOUSE: Shape[] = [
  patch("#d9b53c", [-10, WALL_IN], [84, 88]),
  patch("#d9b53c", [92, 96], [-10, 84]),
  panel("#c9ced6", [-40, WALL_IN], [WALL_IN, WALL_IN], [0, 260]),
  panel("#b4bac4", [WALL_IN, WALL_IN], [-40, WALL_IN], [0, 260]),
  ...parts([0, 108], 9).map((slat) => panel("#5d6b7e", [WALL_IN, WALL_IN], [50, 146], slat)),
  ...parts([0, 108], 9).map((slat) => panel("#6c7a8e", [50, 146], [WALL_IN, WALL_IN], slat)),
];

const PALLET: Shape[] = [
  patch("#3d3a36", [0, 48], [0, 40]),
  ...[38.5, 19.25, 0].flatMap((y) => block(WOOD, [0, 48], [y, y + 1.5], [0, 4.75])),
  ...[43, 34.4, 25.8, 17.2, 8.6, 0].flatMap((x) =>
    block(WOOD, [x, x + 5], [0, 40], [4.75, DECK_HEIGHT_IN]),
  ),
];

function cartonsOnPallet(overhangIn: number, heightIn: number): Shape[] {
  const layers = parts([DECK_HEIGHT_IN, heightIn], 3).reverse();
  const rows = parts([-overhangIn, 48 + overhangIn], 3);
  const columns = parts([-overhangIn, 40 + overhangIn], 2);
  return layers.flatMap((z) =>
    rows.flatMap((x) => columns.flatMap((y) => labelledCarton(x, y, z))),
  );
}

function labelledCarton(
  ...[x, y, z]: [[number, number], [number, number], [number, number]]
): Shape[] {
  const middleY = (y[0] + y[1]) / 2;
  return [
    ...block(CARDBOARD, x, y, z).toSpliced(
      1,
      0,
      patch("#d9c39a", x, [middleY - 1, middleY + 1], z[1]),
    ),
    panel("#f1efe9", [x[0], x[0]], [y[0] + 2, y[0] + 8], [z[0] + 3, z[0] + 7]),
  ];
}

function scene(label: string, box: BoxEdges, shapes: Shape[], stance: Partial<Stance> = {}) {
  const view = lookAtBox(box, { lensMm: SCENE_LENS_MM, phoneHeightIn: 58, ...stance });
  const { widthPx, heightPx } = view.image;
  const drawing = [...WAREHOUSE, ...shapes].map((shape) => shape(view)).join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" viewBox="0 0 ${widthPx} ${heightPx}"><rect width="100%" height="100%" fill="${CONCRETE}"/>${drawing}</svg>`;
  return {
    label,
    box,
    view,
    photo: { uri: `data:image/svg+xml;base64,${btoa(svg)}`, widthPx, heightPx },
  };
}

/** Drawn loads of known size, each seen through an exact camera whose gravity is known too. */
export const DOCK_SCENES = {
  pallet: scene("Pallet, 48 × 40 × 44 in", { rightIn: 48, leftIn: 40, heightIn: 44 }, [
    ...PALLET,
    ...cartonsOnPallet(0, 44),
  ]),
  overhang: scene(
    "Overhanging pallet, 52 × 44 × 66 in",
    { rightIn: 48, leftIn: 40, heightIn: 66 },
    [...PALLET, ...cartonsOnPallet(2, 66)],
    { fill: 0.75 },
  ),
  carton: scene(
    "Carton and Letter sheet, 18 × 14 × 12 in",
    { rightIn: 18, leftIn: 14, heightIn: 12 },
    [patch("#fff", [-3, 8], [-10.5, -2]), ...labelledCarton([0, 18], [0, 14], [0, 12])],
    { phoneHeightIn: 40, fill: 0.55 },
  ),
  crate: scene(
    "Crate, 60 × 36 × 40 in",
    { rightIn: 60, leftIn: 36, heightIn: 40 },
    parts([0, 40], 5)
      .reverse()
      .flatMap((plank) => block(WOOD, [0, 60], [0, 36], plank)),
  ),
  drum: scene("Drum on a pallet, 48 × 40 × 40 in", { rightIn: 48, leftIn: 40, heightIn: 40 }, [
    ...PALLET,
    ...cylinder(BLUE_STEEL, [24, 20], 11.5, [DECK_HEIGHT_IN, 40]),
  ]),
};

export type SceneName = keyof typeof DOCK_SCENES;
