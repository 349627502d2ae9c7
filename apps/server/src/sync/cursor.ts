import { z } from "zod";

/** How far a phone has pulled. Phones treat its text as opaque. */
interface Cursor {
  epoch: string;
  changeNumber: number;
  /** Rows that were still to come. Carried along so that a restore counts them only once. */
  remaining: number;
}

export const cursorSchema = z
  .string()
  .regex(/^[0-9a-f-]{36}(\.\d{1,15}){2}$/, "since must be a cursor that this server gave.")
  .transform((text): Cursor => {
    const [epoch = "", changeNumber, remaining] = text.split(".");
    return { epoch, changeNumber: Number(changeNumber), remaining: Number(remaining) };
  });

export function cursorText({ epoch, changeNumber, remaining }: Cursor): string {
  return `${epoch}.${changeNumber}.${remaining}`;
}
