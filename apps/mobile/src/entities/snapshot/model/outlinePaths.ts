import type { BoxOutline, Quad } from "@cubeslip/freight";

type Corner = Quad["near"];

/** Neighbouring corners, clockwise as seen from above. */
const AROUND = [
  ["near", "left"],
  ["left", "far"],
  ["far", "right"],
  ["right", "near"],
] as const;

/** A measured box as SVG path data, in the pixels of its picture, which `viewBox` spans. */
export function outlinePaths({ widthPx, heightPx, floor, top }: BoxOutline) {
  const facesInView = [
    AROUND.map(([corner]) => top[corner]),
    ...AROUND.map(([from, to]) => [floor[from], floor[to], top[to], top[from]]),
  ].filter(runsClockwise);
  const edges = AROUND.flatMap(([from, to]) => [
    [floor[from], floor[to]],
    [top[from], top[to]],
    [floor[from], top[from]],
  ]);
  const isInView = (edge: Corner[]) =>
    facesInView.some((face) => edge.every((corner) => face.includes(corner)));
  return {
    viewBox: `0 0 ${widthPx} ${heightPx}`,
    faces: facesInView.map((face) => `${pathThrough(face)}Z`).join(""),
    visibleEdges: edges.filter(isInView).map(pathThrough).join(""),
    hiddenEdges: edges
      .filter((edge) => !isInView(edge))
      .map(pathThrough)
      .join(""),
  };
}

/** A face that is turned away from the camera shows its corners in reverse. */
function runsClockwise(face: Corner[]): boolean {
  const doubleArea = face.reduce((area, corner, index) => {
    const previous = face.at(index - 1) ?? corner;
    return area + previous.x * corner.y - corner.x * previous.y;
  }, 0);
  return doubleArea > 0;
}

function pathThrough(corners: Corner[]): string {
  return `M${corners.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}
