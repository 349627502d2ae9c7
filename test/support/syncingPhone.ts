import { AxiosError, getAdapter } from "axios";
import { onTestFinished } from "vitest";
import {
  findMeasurement,
  saveMeasurement,
  setDeleted,
} from "@/entities/measurement/model/measurementEdits";
import { putMeasurements } from "@/entities/measurement/model/measurementRow";
import { keepSnapshot, snapshotFileName } from "@/entities/snapshot/model/snapshotFiles";
import { createWantedSnapshots } from "@/entities/snapshot/model/wantedSnapshots";
import { createSync } from "@/features/sync/model/createSync";
import { createUserHttp } from "@/shared/api";
import { openUserStorage } from "@/shared/storage";
import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { startFakeServer } from "../fake-server/fakeServer.ts";
import { manualClock } from "./manualClock.ts";
import { connectToSqlite, nodeDevice } from "./nodeDevice.ts";
import { someJpeg } from "./someJpeg.ts";

const EMAIL = "dock@example.com";

/** A fake server with one account, and two phones signed in to it. All end with the test. */
export async function twoPhones({ pageSize = 500 } = {}) {
  const server = await startFakeServer({ pageSize });
  onTestFinished(server.close);
  const startMs = Date.now();
  const [phone, other] = [await syncingPhone(server, startMs), await syncingPhone(server, startMs)];
  return { server, account: server.accountOf(EMAIL), phone, other };
}

/** The app's storage and sync without its screens. Each action waits for the sync that it starts. */
async function syncingPhone(server, startMs) {
  const device = nodeDevice();
  const session = server.signIn(EMAIL);
  const statements = [];
  const sqlite = { open: () => recordingConnection(statements) };
  const { db, snapshots, close } = await openUserStorage({ ...device, sqlite }, session.user.id);
  const clock = manualClock(startMs);
  const wantedSnapshots = createWantedSnapshots();

  let interruption = null;

  async function adapter(request) {
    const dropped = new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
    if (phone.isOffline) throw dropped;
    const answer = await getAdapter("http")(request);
    if (
      interruption &&
      `${request.method.toUpperCase()} ${request.url}`.startsWith(interruption.route)
    ) {
      const { act } = interruption;
      interruption = null;
      if ((await act(request)) === "lose") throw dropped;
    }
    return answer;
  }
  const http = createUserHttp({ serverUrl: server.url, adapter }, session);
  const startSync = () =>
    createSync({ db, snapshots, wantedSnapshots, http, crypto: device.crypto, clock });

  async function andWait(action) {
    await action;
    await phone.sync.idle();
  }

  const phone = {
    db,
    snapshots,
    clock,
    wantedSnapshots,
    sync: startSync(),
    isOffline: false,
    /** Each SQL statement so far, with its parameters. */
    statements,
    /** Calls `act` with a route's next request, while its answer is on its way. It can return "lose". */
    duringNext: (route, act) => void (interruption = { route, act }),

    find: (id) => findMeasurement(db, id),
    holds: async (snapshotRef) => (await snapshots.read(snapshotFileName(snapshotRef))) !== null,
    takePicture: (name) => keepSnapshot(snapshots, device.crypto, someJpeg(name)),
    syncNow: () => andWait(phone.sync.syncNow()),
    wait: (ms) => andWait(clock.advance(ms)),
    delete: (id) => andWait(setDeleted(db, id, true, clock.nowMs())),
    undo: (id) => andWait(setDeleted(db, id, false, clock.nowMs())),
    edit: async (id, change) => phone.save({ ...(await phone.find(id)), ...change }),
    async save(fields = {}) {
      const measurement = measurementOf(fields);
      await andWait(saveMeasurement(db, measurement, clock.nowMs()));
      return measurement.id;
    },
    saveAll: (measurements) =>
      andWait(db.write(["unsent"], (tx) => putMeasurements(tx, measurements, "pending"))),
    async restart() {
      await phone.sync.stop();
      phone.sync = startSync();
    },
    reconnect() {
      phone.isOffline = false;
      return phone.syncNow();
    },
  };

  onTestFinished(async () => {
    await phone.sync.stop();
    await close();
    device.deleteFiles();
  });
  return phone;
}

async function recordingConnection(statements) {
  const connection = await connectToSqlite(":memory:");
  const recorded = (call) => (sql, params) => {
    statements.push([sql, params]);
    return call(sql, params);
  };
  return { ...connection, all: recorded(connection.all), run: recorded(connection.run) };
}
