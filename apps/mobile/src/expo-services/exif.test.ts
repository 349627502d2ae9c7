import { expect, test } from "vitest";
import { focalLength35MmOf } from "./exif";

test.each([
  ["Android", { FocalLength: 4.38, FocalLengthIn35mmFilm: 27, Orientation: 6 }, 27],
  ["iOS", { FocalLength: 5.1, FocalLenIn35mmFilm: 26, PixelXDimension: 4032 }, 26],
])("the focal length is read from EXIF as %s writes it", (_, exif, millimetres) => {
  expect(focalLength35MmOf(exif)).toBe(millimetres);
});

test.each([[undefined], [{ FocalLength: 4.38 }], [{ FocalLengthIn35mmFilm: 0 }]])(
  "EXIF of %j gives no focal length",
  (exif) => {
    expect(focalLength35MmOf(exif)).toBeNull();
  },
);
