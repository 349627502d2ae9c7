import { expect, onTestFinished, test, vi } from "vitest";
import { countUnsentAfterSync } from "./lastSync";

test("a sync that hangs holds a sign-out up for eight seconds at most", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const onCounted = vi.fn();
  const hangingSync = { syncNow: () => new Promise(() => {}), countPending: async () => 3 };

  countUnsentAfterSync(hangingSync).then(onCounted);
  await vi.advanceTimersByTimeAsync(8_000);

  expect(onCounted).toHaveBeenCalledWith(3);
});
