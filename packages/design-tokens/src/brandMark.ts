import { darkColors, lightColors } from "./colors.ts";

/** A cube whose right face is a slip of paper. The app, its icon and its splash all draw this. */
export const brandMark = {
  viewBox: "0 0 100 100",
  tile: {
    fill: lightColors.summaryTile,
    path: "M24 0h52a24 24 0 0 1 24 24v52a24 24 0 0 1-24 24H24A24 24 0 0 1 0 76V24A24 24 0 0 1 24 0Z",
  },
  faces: [
    { fill: darkColors.accent, path: "M50 16 77 31 50 46 23 31Z" },
    { fill: lightColors.action, path: "M21.5 33.6 48.5 48.6V81L21.5 66Z" },
    {
      fill: lightColors.card,
      path:
        "M51.5 48.6 78.5 33.6V69L74 68 69.5 74 65 73 60.5 79 56 78 51.5 84Z" +
        "M56.5 53.4 73.5 44v3.6l-17 9.4ZM56.5 62 68 55.6v3.6l-11.5 6.4Z",
    },
  ],
};
