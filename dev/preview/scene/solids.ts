import type { BoxView } from "@cubeslip/scan-geometry/testing";

/** Inches from the load's near floor corner: x to the right, y to the left, z up. */
type Point = [x: number, y: number, z: number];
type Span = [fromIn: number, toIn: number];
type Paint = { hue: number; saturation: number; lightness: number };

/** Draws itself as SVG. A list of shapes is painted in order, so the far ones come first. */
export type Shape = (view: BoxView) => string;

function polygon(fill: string, corners: Point[], edge = "#0003"): Shape {
  return (view) => {
    const pixels = corners.map(([x, y, z]) => view.project({ x, y, z }));
    const points = pixels.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");
    return `<polygon points="${points}" fill="${fill}" stroke="${edge}" stroke-width="2" stroke-linejoin="round"/>`;
  };
}

export function patch(fill: string, [x0, x1]: Span, [y0, y1]: Span, z = 0): Shape {
  return polygon(fill, [
    [x0, y0, z],
    [x1, y0, z],
    [x1, y1, z],
    [x0, y1, z],
  ]);
}

/** An upright rectangle that stands on the line between two floor points. */
export function panel(
  fill: string,
  [x0, x1]: Span,
  [y0, y1]: Span,
  [z0, z1]: Span,
  edge?: string,
): Shape {
  return polygon(
    fill,
    [
      [x0, y0, z0],
      [x1, y1, z0],
      [x1, y1, z1],
      [x0, y0, z1],
    ],
    edge,
  );
}

export function block(paint: Paint, x: Span, y: Span, z: Span): Shape[] {
  return [
    patch(lit(paint, 9), x, y, z[1]),
    panel(lit(paint, 0), [x[0], x[0]], y, z),
    panel(lit(paint, -10), x, [y[0], y[0]], z),
  ];
}

export function cylinder(
  paint: Paint,
  [x, y]: [number, number],
  radiusIn: number,
  z: Span,
): Shape[] {
  const FACETS = 48;
  const step = (2 * Math.PI) / FACETS;
  const angles = Array.from({ length: FACETS }, (_, facet) => facet * step);
  const xAt = (angle: number) => x + radiusIn * Math.cos(angle);
  const yAt = (angle: number) => y + radiusIn * Math.sin(angle);
  const farFirst = angles.toSorted((a, b) => xAt(b) + yAt(b) - xAt(a) - yAt(a));
  return [
    ...farFirst.map((angle) => {
      const fill = lit(paint, -10 * Math.cos(angle) - 6);
      return panel(fill, [xAt(angle), xAt(angle + step)], [yAt(angle), yAt(angle + step)], z, fill);
    }),
    polygon(
      lit(paint, 12),
      angles.map((angle) => [xAt(angle), yAt(angle), z[1]]),
    ),
  ];
}

/** A span cut into equal parts, the far one first. */
export function parts([from, to]: Span, count: number): Span[] {
  const step = (to - from) / count;
  return Array.from({ length: count }, (_, index) => [to - (index + 1) * step, to - index * step]);
}

function lit({ hue, saturation, lightness }: Paint, light: number): string {
  return `hsl(${hue} ${saturation}% ${lightness + light}%)`;
}
