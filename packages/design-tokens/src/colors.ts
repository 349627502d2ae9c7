export type Tone = "success" | "warning" | "danger" | "info" | "neutral";

const inBothSchemes = {
  inputBorder: "#64748B",
  // White on this orange is under 3:1, so actions carry charcoal text.
  action: "#FF6A00",
  actionPressed: "#E65F00",
  onAction: "#111827",
  destructive: "#DC2626",
  destructivePressed: "#B91C1C",
  onDestructive: "#FFFFFF",
  onSummary: "#FFFFFF",
  summaryLabel: "#CBD5E1",
  /** Mint is legible on the summary card only. */
  summaryFigure: "#00E5A8",
  summaryWarning: "#FBBF24",
  scrim: "#0B0F19B3",
};

export const lightColors = {
  ...inBothSchemes,
  page: "#F8FAFC",
  card: "#FFFFFF",
  inset: "#F1F5F9",
  pressed: "#ECEDEE",
  hairline: "#E2E8F0",
  text: "#111827",
  secondary: "#334155",
  muted: "#475569",
  /** Orange that is legible as text, an icon, a chart or a focus ring. */
  accent: "#9A3412",
  disabled: "#E2E8F0",
  summary: "#111827",
  summaryTile: "#1F2937",
  success: "#047857",
  successTint: "#ECFDF5",
  warning: "#B45309",
  warningTint: "#FFFBEB",
  danger: "#B91C1C",
  dangerTint: "#FEF2F2",
  info: "#9A3412",
  infoTint: "#FFF4E6",
  neutral: "#334155",
  neutralTint: "#F1F5F9",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...inBothSchemes,
  page: "#0B0F19",
  card: "#111827",
  inset: "#1F2937",
  pressed: "#282F3C",
  hairline: "#282F3C",
  text: "#F8FAFC",
  secondary: "#CBD5E1",
  muted: "#94A3B8",
  accent: "#FF8A3D",
  disabled: "#232A38",
  summary: "#1F2937",
  summaryTile: "#111827",
  success: "#34D399",
  successTint: "#0F3136",
  warning: "#FBBF24",
  warningTint: "#2C2824",
  danger: "#F87171",
  dangerTint: "#2C1D2A",
  info: "#FF8A3D",
  infoTint: "#2E2222",
  neutral: "#CBD5E1",
  neutralTint: "#1F2937",
};

/** For what is drawn over a camera picture, which is neither light nor dark. */
export const overlayColors = {
  backdrop: "#0B0F19",
  edge: "#FF6A00",
  face: "#FF6A0029",
  guide: "#FFFFFF",
  faintGuide: "#FFFFFF80",
  halo: "#111827",
  caption: "#111827E6",
};
