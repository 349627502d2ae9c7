import { afterEach, expect, test, vi } from "vitest";
import { newestPerFrame } from "./newestPerFrame";

afterEach(() => vi.unstubAllGlobals());

function workDoneAfter(drag) {
  const frames = [];
  const done = [];
  vi.stubGlobal("requestAnimationFrame", (frame) => frames.push(frame));
  drag(newestPerFrame((value) => done.push(value)));
  frames.forEach((frame) => frame());
  return done;
}

test("of the finger's places within one frame, only the newest is fitted", () => {
  expect(workDoneAfter(({ offer }) => [1, 2, 3].forEach(offer))).toEqual([3]);
});

test("no quick fit runs after the finger has lifted", () => {
  const done = workDoneAfter(({ offer, withdraw }) => {
    offer(1);
    withdraw();
  });

  expect(done).toEqual([]);
});
