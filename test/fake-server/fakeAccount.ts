import { createHash, randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { checkMeasurement, INITIAL_DEFAULTS } from "@cubeslip/freight";
import { Refusal } from "./refusal.ts";

const KEPT_FOR_MS = 30 * 86_400_000;
const MAX_PUSH_RECORDS = 1000;
const MAX_SNAPSHOT_BYTES = 300 * 1024;

/** One user's records, defaults and snapshots. */
export function fakeAccount(email, { files, tables, nowMs, pageSize }) {
  const id = randomUUID();
  const createdAt = new Date(nowMs()).toISOString();
  const media = files.documents(id);
  let epoch = 1;
  /** `entries` are in the order of their change numbers. `releasedAtMs` is by snapshot. */
  let state = {
    entries: new Map(),
    releasedAtMs: new Map(),
    counter: 0,
    defaults: INITIAL_DEFAULTS,
  };

  const records = () => [...state.entries.values()].map((entry) => entry.record);

  function store(record) {
    const earlier = state.entries.get(record.id)?.record;
    if (earlier && earlier.updatedAt >= record.updatedAt) return;
    if (earlier?.snapshotRef) state.releasedAtMs.set(earlier.snapshotRef, nowMs());
    state.entries.delete(record.id);
    state.entries.set(record.id, { record, number: ++state.counter, receivedAtMs: nowMs() });
  }

  function pushOne(input) {
    const isMarker = input.deleted === true && Object.keys(input).length === 3;
    const check = isMarker
      ? { ok: true, measurement: input }
      : checkMeasurement(input, (wanted) => tables.find(({ version }) => version === wanted));
    if (!check.ok) return { result: { id: input.id, status: "refused", reason: check.reason } };
    store(check.measurement);
    const isNormalised = !isDeepStrictEqual(check.measurement, input);
    return { result: { id: input.id, status: "ok" }, isNormalised };
  }

  function liveSnapshotRef(measurementId) {
    const record = state.entries.get(measurementId)?.record;
    return record && !record.deleted ? record.snapshotRef : null;
  }

  return {
    id,
    email,
    media,
    records,
    isDeleted: false,
    describe: () => ({ id, email, createdAt, ...state.defaults }),

    push(inputs) {
      if (!Array.isArray(inputs) || inputs.length > MAX_PUSH_RECORDS) {
        throw new Refusal("invalid_request", `A push holds at most ${MAX_PUSH_RECORDS} records.`);
      }
      const from = `${epoch}:${state.counter}`;
      const outcomes = inputs.map(pushOne);
      const results = outcomes.map(({ result }) => result);
      if (outcomes.some(({ isNormalised }) => isNormalised)) return { results };
      return { results, ownChanges: { from, to: `${epoch}:${state.counter}` } };
    },

    pull({ since = `${epoch}:0`, classTables = "" }) {
      if (!/^\d+:\d+$/.test(since)) throw new Refusal("invalid_request", "since is no cursor.");
      const [sinceEpoch, sinceNumber] = since.split(":").map(Number);
      const after = sinceEpoch === epoch ? sinceNumber : 0;
      const changed = [...state.entries.values()].filter((entry) => entry.number > after);
      const page = changed.slice(0, pageSize);
      return {
        records: page.map((entry) => entry.record),
        cursor: `${epoch}:${page.at(-1)?.number ?? after}`,
        hasMore: changed.length > page.length,
        remaining: changed.length - page.length,
        epochChanged: sinceEpoch !== epoch,
        defaults: state.defaults,
        classTables: tables.filter(({ version }) => !classTables.includes(version)),
      };
    },

    saveDefaults(defaults) {
      if (defaults.updatedAt > state.defaults.updatedAt) state.defaults = defaults;
      return state.defaults;
    },

    async upload(measurementId, jpeg) {
      if (jpeg.length > MAX_SNAPSHOT_BYTES) throw new Refusal("too_large", "Over 300 KB.");
      if (jpeg[0] !== 0xff || jpeg[1] !== 0xd8)
        throw new Refusal("unsupported_type", "Not a JPEG.");
      const snapshotRef = createHash("sha256").update(jpeg).digest("hex");
      if (snapshotRef !== liveSnapshotRef(measurementId)) {
        throw new Refusal("snapshot_mismatch", "The record names another snapshot.");
      }
      await media.write(`${snapshotRef}.jpg`, jpeg);
    },

    async download(measurementId) {
      const snapshotRef = liveSnapshotRef(measurementId);
      const jpeg = snapshotRef && (await media.read(`${snapshotRef}.jpg`));
      if (!jpeg) throw new Refusal("not_found", "This snapshot is not uploaded yet.");
      return { snapshotRef, jpeg };
    },

    /** Erases the tombstones and the replaced snapshots that are 30 days old. */
    async purge() {
      const cutoffMs = nowMs() - KEPT_FOR_MS;
      for (const entry of state.entries.values()) {
        const { id, updatedAt, deleted, snapshotRef } = entry.record;
        if (!deleted || entry.receivedAtMs > cutoffMs) continue;
        if (snapshotRef) state.releasedAtMs.set(snapshotRef, entry.receivedAtMs);
        entry.record = { id, updatedAt, deleted };
      }
      const named = new Set(records().map((record) => record.snapshotRef));
      for (const [snapshotRef, atMs] of state.releasedAtMs) {
        if (atMs <= cutoffMs && !named.has(snapshotRef)) await media.remove(`${snapshotRef}.jpg`);
      }
    },

    /** Resolves to a function that restores this moment, with a new epoch. */
    async backUp() {
      const saved = structuredClone(state);
      const names = await media.list();
      const jpegs = await Promise.all(names.map((name) => media.read(name)));
      return async function restore() {
        state = structuredClone(saved);
        epoch += 1;
        await media.removeAll();
        await Promise.all(names.map((name, index) => media.write(name, jpegs[index])));
      };
    },
  };
}
