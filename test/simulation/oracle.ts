import { isDeepStrictEqual } from "node:util";

// The judge of a run. It shares no code with the app, and knows only what people saw and did.

/** Only this much of a deleted record has to last. */
function visible(record) {
  if (record?.deleted) return { id: record.id, updatedAt: record.updatedAt, deleted: true };
  // On the wire, a field that is undefined is left out.
  return record && JSON.parse(JSON.stringify(record));
}

const isSame = (a, b) => isDeepStrictEqual(visible(a), visible(b));

export function createOracle() {
  /** By record id, or "defaults": each version, with the one that its maker was looking at. */
  const histories = new Map();
  const faults = [];
  let month = 0;

  /** A person who saw `before` asked for `wanted`, and the phone then showed `after`. */
  function witness(id, { before, wanted, after }) {
    if (!isSame({ ...wanted, updatedAt: after?.updatedAt, editedAt: after?.editedAt }, after)) {
      faults.push(`lost: a change to ${id} was not saved`);
    }
    histories.set(id, [...(histories.get(id) ?? []), { before, after, month }]);
  }

  /** The survivor must be a version that nobody went on to change, and of those the highest stamped. */
  function judgeSurvivor(id, survivor) {
    const history = histories.get(id);
    const tips = history
      .map(({ after }) => after)
      .filter((version) => !history.some(({ before }) => isSame(before, version)));
    const isTip = tips.some((tip) => isSame(tip, survivor));
    if (!isTip || tips.some((tip) => tip.updatedAt > survivor.updatedAt)) {
      faults.push(`lost: the last change to ${id}`);
    }
  }

  /** A picture may be gone only if a rival edit or deletion let go of it over 30 days ago. */
  function mayBeGone({ id, snapshotRef }) {
    const history = histories.get(id);
    const taken = history.find(({ after }) => after.snapshotRef === snapshotRef);
    return history.some(
      (rival) =>
        (rival.after.deleted || rival.after.snapshotRef !== snapshotRef) &&
        rival.after.updatedAt >= taken.after.updatedAt &&
        Math.max(rival.month, taken.month) < month,
    );
  }

  function judgeSnapshot(record, copies) {
    const holders = copies.filter(({ pictures }) => pictures.includes(record.snapshotRef));
    if (holders.length === copies.length) return;
    if (holders.length > 0) faults.push(`diverged: the snapshot of ${record.id}`);
    else if (!mayBeGone(record)) faults.push(`lost: the snapshot of ${record.id}`);
  }

  /** Each copy is `{ records, defaults, pictures }`. Returns all that went wrong in the run. */
  function judge(server, phones) {
    const versionOn = (copy, id) =>
      id === "defaults" ? copy.defaults : copy.records.find((record) => record.id === id);

    for (const id of histories.keys()) {
      const survivor = versionOn(server, id);
      judgeSurvivor(id, survivor);
      if (phones.some((phone) => !isSame(versionOn(phone, id), survivor))) {
        faults.push(`diverged: ${id}`);
      }
      if (survivor?.snapshotRef && !survivor.deleted) judgeSnapshot(survivor, [server, ...phones]);
    }
    if (phones.some((phone) => phone.pendingCount > 0)) faults.push("diverged: still pending");
    return faults;
  }

  return { witness, judge, monthPassed: () => void month++ };
}
