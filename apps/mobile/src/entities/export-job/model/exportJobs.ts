import type { DayRange } from "@/shared/lib/days";
import type { Database, Reader } from "@/shared/storage";

/** A finished export. It stays on this phone. */
export interface ExportJob extends DayRange {
  id: string;
  /** None stands for all classes. */
  classFilter: string[];
  search: string;
  rowCount: number;
  createdAt: string;
}

type ExportJobRow = Omit<ExportJob, "classFilter"> & { classFilterJson: string };

const RECENT_COUNT = 5;

export async function addExportJob(db: Database, job: ExportJob): Promise<void> {
  const { id, from, to, classFilter, search, rowCount, createdAt } = job;
  await db.write(["exportJobs"], (tx) =>
    tx.run(
      `INSERT INTO exportJobs (id, fromDay, toDay, classFilterJson, search, rowCount, createdAt)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, from, to, JSON.stringify(classFilter), search, rowCount, createdAt],
    ),
  );
}

export async function recentExportJobs(db: Reader): Promise<ExportJob[]> {
  const rows = await db.all<ExportJobRow>(
    `SELECT id, fromDay AS "from", toDay AS "to", classFilterJson, search, rowCount, createdAt
     FROM exportJobs ORDER BY rowid DESC LIMIT ?`,
    [RECENT_COUNT],
  );
  return rows.map(({ classFilterJson, ...job }) => ({
    ...job,
    classFilter: JSON.parse(classFilterJson) as string[],
  }));
}

export async function removeExportJob(db: Database, id: string): Promise<void> {
  await db.write(["exportJobs"], (tx) => tx.run("DELETE FROM exportJobs WHERE id = ?", [id]));
}
