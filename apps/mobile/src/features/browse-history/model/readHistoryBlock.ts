import type { MeasurementFilter } from "@/entities/measurement/model/measurementFilter";
import {
  pageOfMeasurements,
  type PageCursor,
} from "@/entities/measurement/model/measurementQueries";
import type { Reader } from "@/shared/storage";

export const BLOCK_SIZE = 50;

export function readHistoryBlock(db: Reader, filter: MeasurementFilter, after: PageCursor | null) {
  return pageOfMeasurements(db, filter, { after, limit: BLOCK_SIZE });
}
