import { addExportJob } from "@/entities/export-job/model/exportJobs";
import { fileName } from "@/entities/exported-file/model/fileName";
import type { FileMaker } from "@/entities/exported-file/model/makeFiles";
import type { MeasurementFilter } from "@/entities/measurement/model/measurementFilter";
import { countMeasurements } from "@/entities/measurement/model/measurementQueries";
import { counted } from "@/shared/lib/counts";
import { formatDayRange } from "@/shared/lib/days";
import { readBatch, type Batch } from "./readBatch";
import { ROWS_PER_WORKBOOK, workbookOf, XLSX_MIME_TYPE } from "./workbook";

/** About how much of a row's time goes on reading it, as against writing it. */
const READING_SHARE = 0.2;

/** Exports what a filter matches, newest first and a workbook at a time, and records the job. */
export function exportMatching(
  filter: MeasurementFilter,
  jobId: string,
  rowsPerWorkbook = ROWS_PER_WORKBOOK,
): FileMaker {
  return async (run, { db }) => {
    // Only for the progress bar: a sync can add or remove rows meanwhile.
    const expectedCount = Math.max(1, await countMeasurements(db, filter));
    let rowCount = 0;
    const onRead = (readCount: number) =>
      run.advance(Math.min(1, (rowCount + READING_SHARE * readCount) / expectedCount));
    const batchAfter = (after: Batch["next"]) =>
      readBatch(db, filter, { after, size: rowsPerWorkbook, onRead });

    let batch = await batchAfter(null);
    if (!batch) return;
    const days = { ...batch.days };
    for (let part = 1; batch; part++) {
      await run.keep(fileOf(batch, filter, part), workbookOf(batch.rows));
      rowCount += batch.rows.length;
      days.from = batch.days.from;
      batch = batch.next && (await batchAfter(batch.next));
    }
    await run.advance(1);

    await addExportJob(db, {
      ...(filter.range ?? days),
      id: jobId,
      classFilter: filter.classes,
      search: filter.search,
      rowCount,
      createdAt: new Date().toISOString(),
    });
  };
}

/** A lone workbook is named by the range that was asked for, and a part by the days in it. */
function fileOf(batch: Batch, { range, classes, search }: MeasurementFilter, part: number) {
  const isAlone = part === 1 && batch.next === null;
  const { from, to } = isAlone && range ? range : batch.days;
  const words = from === to ? [from] : [from, "to", to];
  if (classes.length > 0 || search !== "") words.push("filtered");
  return {
    name: fileName(words, "xlsx", isAlone ? null : part),
    mimeType: XLSX_MIME_TYPE,
    contents: `${counted(batch.rows.length, "row")}, ${formatDayRange(batch.days)}`,
  };
}
