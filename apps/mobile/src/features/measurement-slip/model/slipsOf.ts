import type { Measurement } from "@cubeslip/freight";
import { readClassTables } from "@/entities/class-table/model/classTables";
import { tableOfRecord } from "@/entities/class-table/model/tableOfRecord";
import { fileName } from "@/entities/exported-file/model/fileName";
import { inParts } from "@/entities/exported-file/model/inParts";
import type { FileMaker } from "@/entities/exported-file/model/makeFiles";
import { snapshotFileName } from "@/entities/snapshot/model/snapshotFiles";
import type { Sharing } from "@/shared/device";
import { counted } from "@/shared/lib/counts";
import { slipContent, type SlipContent } from "./slipContent";
import { slipHtml } from "./slipHtml";

/** A full trailer. With the largest photos, that is 11 MB of HTML in memory at once. */
const SLIPS_PER_FILE = 26;

/** A PDF with a page for each measurement, or several for a very large shipment. */
export function slipsOf(
  measurements: Measurement[],
  nameWords: string[],
  sharing: Pick<Sharing, "renderPdf">,
): FileMaker {
  return async (run, { db, snapshots }) => {
    const tables = await readClassTables(db);

    async function contentOf(measurement: Measurement, index: number) {
      const { snapshotRef } = measurement;
      return slipContent({
        measurement,
        table: tableOfRecord(measurement, tables),
        jpeg: snapshotRef === null ? null : await snapshots.read(snapshotFileName(snapshotRef)),
        place: measurements.length > 1 ? `Line ${index + 1} of ${measurements.length}` : null,
      });
    }

    await inParts(run, measurements, SLIPS_PER_FILE, async ({ items, offset, number }) => {
      const slips: SlipContent[] = [];
      for (const measurement of items)
        slips.push(await contentOf(measurement, offset + slips.length));
      const file = {
        name: fileName(nameWords, "pdf", number),
        mimeType: "application/pdf",
        contents: `${counted(items.length, "slip")}, from line ${offset + 1}`,
      };
      await run.keep(file, await sharing.renderPdf(slipHtml(slips)));
    });
  };
}
