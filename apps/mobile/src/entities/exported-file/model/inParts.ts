import type { FileRun } from "./makeFiles";

interface Part<Item> {
  items: Item[];
  /** How many items the earlier parts hold. */
  offset: number;
  /** From 1; null when there is only one part. */
  number: number | null;
}

/** Calls `makePart` on each `size` items in turn, with progress and a chance to cancel between. */
export async function inParts<Item>(
  run: FileRun,
  items: Item[],
  size: number,
  makePart: (part: Part<Item>) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += size) {
    await run.advance(offset / items.length);
    const number = items.length > size ? offset / size + 1 : null;
    await makePart({ items: items.slice(offset, offset + size), offset, number });
  }
  await run.advance(1);
}
