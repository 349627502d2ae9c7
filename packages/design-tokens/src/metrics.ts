/** Points, in steps of 4. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, control: 12, card: 16, summary: 20, pill: 999 } as const;

export const stroke = { hairline: 1, bold: 2, heavy: 4 } as const;

export const size = {
  /** The least that a gloved finger hits. */
  target: 48,
  largeTarget: 56,
  tabBar: 64,
  /** From the bottom to a floating notice: clear of the tab bar, or of a screen's main action. */
  noticeClearance: 96,
  smallIcon: 16,
  icon: 22,
  largeIcon: 32,
  thumbnail: 56,
  emblem: 72,
  /** Figure tiles wrap onto a new line rather than get narrower than this. */
  tile: 80,
  magnifier: 104,
  illustration: 168,
  chart: 168,
} as const;
