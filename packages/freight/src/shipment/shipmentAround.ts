import type { Measurement } from "../record/measurement.ts";
import { searchKey } from "../text/searchKey.ts";

/** The most days between a shipment's first and last record: enough for Friday to Monday. */
export const SHIPMENT_SPAN_DAYS = 4;

const SPAN_MS = SHIPMENT_SPAN_DAYS * 24 * 60 * 60 * 1000;

/** Records made further than this from a record never alter its shipment, so need not be read. */
export const SHIPMENT_LOOKUP_MS = 2 * SPAN_MS;

type ShipmentMember = Pick<Measurement, "id" | "reference" | "createdAt">;

/**
 * The shipment that `record` is in, oldest first, among undeleted `candidates`. A reference's
 * records are cut at their longest pauses until each part fits the span. The cuts do not depend
 * on which record is asked about, so every member gives the same shipment.
 */
export function shipmentAround<Member extends ShipmentMember>(
  record: Member,
  candidates: readonly Member[],
): Member[] {
  const key = searchKey(record.reference);
  if (key === "") return [record];

  const others = candidates.filter(
    ({ id, reference }) => id !== record.id && searchKey(reference) === key,
  );
  const timeline = [record, ...others]
    .map((member) => ({ member, ms: Date.parse(member.createdAt) }))
    .sort((a, b) => a.ms - b.ms || (a.member.id < b.member.id ? -1 : 1));
  const { fromMs, toMs } = periodAround(
    Date.parse(record.createdAt),
    timeline.map(({ ms }) => ms),
  );
  return timeline.filter(({ ms }) => ms >= fromMs && ms <= toMs).map(({ member }) => member);
}

type Period = { fromMs: number; toMs: number };

function periodAround(recordMs: number, risingMs: number[]): Period {
  const period = { fromMs: risingMs[0] ?? recordMs, toMs: risingMs.at(-1) ?? recordMs };
  const longestPausesFirst = risingMs
    .map((fromMs, index) => ({ fromMs, toMs: risingMs[index + 1] ?? fromMs }))
    .sort((a, b) => durationMs(b) - durationMs(a) || b.fromMs - a.fromMs);

  for (const pause of longestPausesFirst) {
    if (durationMs(period) <= SPAN_MS) break;
    if (pause.toMs <= recordMs) period.fromMs = Math.max(period.fromMs, pause.toMs);
    else period.toMs = Math.min(period.toMs, pause.fromMs);
  }
  return period;
}

function durationMs({ fromMs, toMs }: Period): number {
  return toMs - fromMs;
}
