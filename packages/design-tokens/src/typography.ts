/** Each weight is a font of its own: Android cannot pick a weight from a loaded family. */
export const fonts = {
  regular: "Pretendard-Regular",
  medium: "Pretendard-Medium",
  semibold: "Pretendard-SemiBold",
  bold: "Pretendard-Bold",
} as const;

/** A generous mean for Pretendard's figures and letters. */
export const EMS_PER_CHARACTER = 0.6;

export const typeScale = {
  figure: { fontSize: 44, lineHeight: 52, fontFamily: fonts.bold },
  display: { fontSize: 28, lineHeight: 36, fontFamily: fonts.bold },
  title: { fontSize: 22, lineHeight: 30, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.medium },
} as const;

export type FontWeight = keyof typeof fonts;
export type TypeStep = keyof typeof typeScale;
