import { z } from "zod";

// PostgreSQL has no year 0, and past 9999 ISO times no longer sort as text.
const EARLIEST_MS = Date.parse("0001-01-01T00:00:00.000Z");
const LATEST_MS = Date.parse("9999-12-31T23:59:59.999Z");

const UTC_WITH_MILLISECONDS = /\.\d{3}Z$/;

function isStorableTime(time: string): boolean {
  const ms = Date.parse(time);
  return ms >= EARLIEST_MS && ms <= LATEST_MS;
}

export function timeSchema(name: string) {
  const error = `${name} is not a real date and time. Check the phone's clock.`;
  return z.iso.datetime({ offset: true, error }).refine(isStorableTime, error);
}

export function toUtcTime(time: string): string {
  return UTC_WITH_MILLISECONDS.test(time) ? time : new Date(time).toISOString();
}
