import { hash } from "node:crypto";
import { fakeApi } from "../fake-server/fakeApi.ts";
import { manualClock } from "../support/manualClock.ts";
import { seededDice } from "./dice.ts";
import { EVENTS } from "./events.ts";
import { memoryFolder } from "./memoryFolder.ts";
import { simulatedNetwork } from "./network.ts";
import { createOracle } from "./oracle.ts";
import { simulatedPhone } from "./phone.ts";

const EMAIL = "dock@example.com";
const START_MS = Date.parse("2026-03-02T09:00:00Z");
const STEPS = 150;
const DROP_PERCENT = 15;
const WRITE_FAULT_PERCENT = 5;
/** Small, so that most pulls take several pages. */
const PAGE_SIZE = 3;
/** One to bring records to the server, one to spread them, and the same again for snapshots. */
const CALM_ROUNDS = 4;

/** Puts three phones through one seeded run of trouble. Resolves to what was lost or diverged. */
export async function simulate(seed) {
  const world = await createWorld(seed);
  for (world.step = 0; world.step < STEPS; world.step++) await takeStep(world);
  for (let round = 0; round < CALM_ROUNDS; round++) await syncCalmly(world);

  const faults = world.oracle.judge(
    await copyOnServer(world.account),
    await Promise.all(world.phones.map(copyOnPhone)),
  );
  await Promise.all(world.phones.map((phone) => phone.close()));
  return faults;
}

async function createWorld(seed) {
  const dice = seededDice(seed);
  const serverClock = manualClock(START_MS);
  const files = { documents: memoryFolder };
  const api = fakeApi({ files, nowMs: serverClock.nowMs, pageSize: PAGE_SIZE });
  const account = api.accountOf(EMAIL);
  const network = simulatedNetwork(api, dice);
  const phones = await Promise.all(
    [1, 2, 3].map(() => simulatedPhone(network, api.signIn.open(EMAIL), START_MS)),
  );
  const clocks = [serverClock, ...phones.map((phone) => phone.clock)];

  return {
    dice,
    serverClock,
    account,
    network,
    phones,
    oracle: createOracle(),
    backups: [await account.backUp()],
    step: 0,
    passTime: (ms) => clocks.forEach((clock) => clock.advance(ms)),
  };
}

/** Only some messages move in a step, so the next event finds pushes and pulls half done. */
async function takeStep(world) {
  const { dice, network, phones } = world;
  const phone = dice.oneOf(phones);
  await dice.oneOf(EVENTS)(world, phone);

  if (dice.percent(WRITE_FAULT_PERCENT)) phone.writesUntilFault = dice.below(4);
  await network.deliver({ count: dice.below(8), dropPercent: DROP_PERCENT });
  phone.writesUntilFault = Infinity;
}

async function syncCalmly({ phones, network }) {
  for (const phone of phones) {
    phone.isAway = false;
    void phone.sync.syncNow();
  }
  await network.deliver({ count: 10_000, dropPercent: 0 });
}

async function copyOnServer(account) {
  const { defaults } = account.pull({});
  return { records: account.records(), defaults, pictures: await hashesIn(account.media) };
}

async function copyOnPhone(phone) {
  return {
    records: await phone.records(),
    defaults: await phone.defaults(),
    pictures: await hashesIn(phone.snapshots),
    pendingCount: await phone.sync.countPending(),
  };
}

/** By content, so that a wrong picture under the right name does not count. */
async function hashesIn(folder) {
  const names = await folder.list();
  return Promise.all(names.map(async (name) => hash("sha256", await folder.read(name))));
}
