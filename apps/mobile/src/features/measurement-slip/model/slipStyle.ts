import { lightColors as colors, overlayColors, radius, space } from "@cubeslip/design-tokens";

// A Letter page is 816 × 1056 px on Android and 765 × 990 px on iOS, which also ignores @page
// margins and drops backgrounds unless told. So a slip brings its own margin and fits the smaller
// page. Its height is fixed, and the photo gives way to long notes.
export const SLIP_STYLE = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
  font: 13px/18px -apple-system, Roboto, sans-serif; font-variant-numeric: tabular-nums;
  color: ${colors.text}; overflow-wrap: anywhere;
}
section { width: 690px; height: 960px; margin: 0 auto; overflow: hidden; }
section + section { page-break-before: always; }
article { display: flex; flex-direction: column; height: 100%; padding-top: 40px; gap: ${space.md}px; }
h1 { font-size: 20px; line-height: 26px; }
h2 { font-size: 14px; line-height: 22px; }
small { display: block; font-size: 11px; line-height: 15px; color: ${colors.muted}; }

header { display: flex; gap: ${space.xl}px; }
.title { flex: 1; }
.brand { display: flex; align-items: center; gap: ${space.sm}px; margin-bottom: ${space.md}px; }
.brand svg { width: 28px; height: 28px; }
.class {
  align-self: flex-start; min-width: 190px; padding: ${space.md}px ${space.gutter}px;
  border-radius: ${radius.card}px; background: ${colors.summary}; color: ${colors.onSummary};
}
.class b { display: block; font-size: 36px; line-height: 42px; color: ${colors.summaryFigure}; }

.evidence { display: flex; gap: ${space.xl}px; }
.with-photo { flex-basis: 400px; }
.facts { flex: 1; display: grid; }
figure {
  position: relative; width: 300px; overflow: hidden;
  border-radius: ${radius.control}px; background: ${colors.inset};
}
figure > * { position: absolute; top: 0; width: 100%; height: 100%; object-fit: contain; }
figure path { fill: none; stroke-linecap: round; vector-effect: non-scaling-stroke; }
figure .faces { fill: ${overlayColors.face}; }
.behind { stroke: ${overlayColors.faintGuide}; stroke-dasharray: 4; }
.halo { stroke: ${overlayColors.halo}; stroke-width: 3.2; }
.edges { stroke: ${overlayColors.edge}; stroke-width: 2; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 2px 0; border-bottom: 1px solid ${colors.hairline}; }
th { padding-right: ${space.md}px; text-align: left; white-space: nowrap; font-weight: 400; color: ${colors.muted}; }
td:last-child { text-align: right; font-weight: 600; }
.warning { font-weight: 600; color: ${colors.warning}; }
.notes { font-size: 11px; line-height: 14px; white-space: pre-line; }
footer { margin-top: auto; padding-top: ${space.sm}px; border-top: 1px dashed ${colors.inputBorder}; }
`;
