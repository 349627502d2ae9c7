import { expect, test, vi } from "vitest";
import { manualClock } from "../../../../../../test/support/manualClock.ts";
import { createJob } from "./job";

/** The seconds at which a job runs in its first 20 minutes, if it does `work` each time. */
async function runTimesOf(work) {
  const clock = manualClock(0);
  const seconds = [];
  const job = createJob(
    async () => work(seconds.push(clock.nowMs() / 1_000)),
    clock,
    new AbortController().signal,
  );
  await job.run();
  while (clock.nowMs() < 1_200_000) {
    clock.advance(1_000);
    await job.finished();
  }
  return seconds;
}

const fail = () => Promise.reject(new Error("Offline"));

test("failed work is retried after 2 s, doubling to 5 min", async () => {
  expect(await runTimesOf(fail)).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test("a success starts the backoff afresh", async () => {
  const seconds = await runTimesOf((run) => (run === 3 ? 10_000 : fail()));

  expect(seconds.slice(0, 5)).toEqual([0, 2, 6, 16, 18]);
});

test("calls during a run wait for it, and share one more", async () => {
  const events = [];
  const work = vi.fn(async () => {
    events.push("start");
    if (work.mock.calls.length === 1) void Promise.all([job.run(), job.run(), job.run()]);
    await new Promise(setImmediate);
    events.push("end");
    return null;
  });
  const job = createJob(work, manualClock(), new AbortController().signal);

  await job.run();
  await job.finished();

  expect(events).toEqual(["start", "end", "start", "end"]);
});
