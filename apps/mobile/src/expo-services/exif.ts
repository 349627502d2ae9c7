import { z } from "zod";

const millimetres = z.number().positive().optional();

// Android and iOS spell the tag differently.
const exifSchema = z.object({
  FocalLengthIn35mmFilm: millimetres,
  FocalLenIn35mmFilm: millimetres,
});

export function focalLength35MmOf(exif: unknown): number | null {
  const tags = exifSchema.safeParse(exif).data;
  return tags?.FocalLengthIn35mmFilm ?? tags?.FocalLenIn35mmFilm ?? null;
}
