import { HANDLING_UNITS } from "@cubeslip/freight";
import { millisecondsInDay as DAY_MS } from "date-fns/constants";
import { saveMeasurement, setDeleted } from "@/entities/measurement/model/measurementEdits";
import { keepSnapshot } from "@/entities/snapshot/model/snapshotFiles";
import { changeDefaults } from "@/entities/user-defaults/model/userDefaults";
import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { someJpeg } from "../support/someJpeg.ts";

const CLOCK_ERRORS_MS = [0, 0, 0, -DAY_MS, -5_000, 60_000, 3 * 365 * DAY_MS];

/** What can happen in a step, each as often as its weight says. */
export const EVENTS = [
  [8, create],
  [22, edit],
  [5, rescan],
  [6, deleteOne],
  [4, undoDeletion],
  [3, chooseDefault],
  [16, syncNow],
  [18, letSecondsPass],
  [5, restartApp],
  [4, setClockWrong],
  [4, leaveOrReturn],
  [1, stayAwayForAMonth],
  [2, backUpServer],
  [1, restoreServer],
].flatMap(([weight, event]) => Array(weight).fill(event));

async function create(world, phone) {
  const id = `00000000-0000-4000-8000-${String(world.step).padStart(12, "0")}`;
  const snapshotRef = world.dice.percent(50) ? await takePicture(world, phone) : null;
  const createdAt = new Date(phone.clock.nowMs()).toISOString();
  await change(world, phone, undefined, measurementOf({ id, createdAt, snapshotRef }));
}

async function edit(world, phone) {
  const before = await pickRecord(world, phone, (record) => !record.deleted);
  if (before) await change(world, phone, before, { notes: `Step ${world.step}` });
}

async function rescan(world, phone) {
  const before = await pickRecord(world, phone, (record) => !record.deleted);
  if (before) await change(world, phone, before, { snapshotRef: await takePicture(world, phone) });
}

async function deleteOne(world, phone) {
  const before = await pickRecord(world, phone, (record) => !record.deleted);
  if (before) await change(world, phone, before, { deleted: true });
  phone.lastDeletedId = before?.id;
}

async function undoDeletion(world, phone) {
  const canUndo = ({ id, deleted, createdAt }) =>
    id === phone.lastDeletedId && deleted && createdAt;
  const before = await pickRecord(world, phone, canUndo);
  if (before) await change(world, phone, before, { deleted: false });
}

async function chooseDefault({ dice, oracle }, phone) {
  const before = await phone.defaults();
  const choice = { defaultHandlingUnit: dice.oneOf(HANDLING_UNITS) };
  await changeDefaults(phone.db, choice, phone.clock.nowMs());
  const after = await phone.defaults();
  oracle.witness("defaults", { before, wanted: { ...before, ...choice }, after });
}

function syncNow(_world, phone) {
  void phone.sync.syncNow();
}

function letSecondsPass(world) {
  world.passTime(world.dice.oneOf([1, 2_000, 10_000, 300_000]));
}

function restartApp(_world, phone) {
  return phone.restart();
}

function setClockWrong({ dice, serverClock }, { clock }) {
  clock.setWrongBy(serverClock.nowMs() + dice.oneOf(CLOCK_ERRORS_MS) - clock.nowMs());
}

function leaveOrReturn({ dice }, phone) {
  phone.isAway = dice.percent(30);
}

async function stayAwayForAMonth(world, phone) {
  phone.isAway = true;
  world.passTime(31 * DAY_MS);
  world.oracle.monthPassed();
  await world.account.purge();
}

async function backUpServer({ account, backups }) {
  backups.push(await account.backUp());
}

function restoreServer({ dice, backups }) {
  const restore = dice.oneOf(backups);
  return restore();
}

async function pickRecord({ dice }, phone, isWanted) {
  return dice.oneOf((await phone.records()).filter(isWanted));
}

function takePicture({ step }, { snapshots, crypto }) {
  return keepSnapshot(snapshots, crypto, someJpeg(`Step ${step}`));
}

/** Makes a change through the calls that the screens use, and tells the oracle. */
async function change({ oracle }, phone, before, fields) {
  const wanted = { ...before, ...fields };
  const nowMs = phone.clock.nowMs();
  if (before && "deleted" in fields) await setDeleted(phone.db, wanted.id, wanted.deleted, nowMs);
  else await saveMeasurement(phone.db, wanted, nowMs);

  const after = (await phone.records()).find(({ id }) => id === wanted.id);
  oracle.witness(wanted.id, { before, wanted, after });
}
