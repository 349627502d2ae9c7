import { z } from "zod";

const cornerSchema = z.object({ x: z.number(), y: z.number() });

const quadSchema = z.object({
  left: cornerSchema,
  near: cornerSchema,
  right: cornerSchema,
  far: cornerSchema,
});

const boxOutlineSchema = z.object({
  widthPx: z.number().min(1),
  heightPx: z.number().min(1),
  floor: quadSchema,
  top: quadSchema,
});

const marginSchema = z.number().min(0).nullable();

/** What a record keeps of its scan. */
export const scanEvidenceSchema = z.object({
  scale: z.enum(["pallet", "sheet", "edge", "phoneHeight"]),
  marginIn: z.object({ length: marginSchema, width: marginSchema, height: marginSchema }),
  outline: boxOutlineSchema.nullable(),
});

/** Four corners in pixels. They may lie outside the picture. */
export type Quad = z.infer<typeof quadSchema>;
/** The measured box, in pixels of a picture of `widthPx` by `heightPx`. */
export type BoxOutline = z.infer<typeof boxOutlineSchema>;
/** A scan's kind of scale, its margins and its outline. */
export type ScanEvidence = z.infer<typeof scanEvidenceSchema>;
/** Each side's ± margin in inches; null for a side that was typed. */
export type SideMargins = ScanEvidence["marginIn"];
