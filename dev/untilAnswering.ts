import pRetry from "p-retry";

/** Waits, for two minutes at most, until a program that is starting answers at `url`. */
export async function untilAnswering(url: string): Promise<void> {
  await pRetry(async () => (await fetch(url)).text(), {
    retries: 480,
    minTimeout: 250,
    factor: 1,
    unref: true,
  });
}
