import { lookAtBox } from "@cubeslip/scan-geometry/testing";
import { expect, test } from "vitest";
import { outlinePaths } from "./outlinePaths";

function drawnPartsOfBox(heightIn) {
  const { image, project } = lookAtBox({ leftIn: 40, rightIn: 48, heightIn });
  const cornersAt = (z) => ({
    left: project({ x: 0, y: 40, z }),
    near: project({ x: 0, y: 0, z }),
    right: project({ x: 48, y: 0, z }),
    far: project({ x: 48, y: 40, z }),
  });
  const paths = outlinePaths({ ...image, floor: cornersAt(0), top: cornersAt(heightIn) });
  const count = (path) => path.split("M").length - 1;
  return {
    faces: count(paths.faces),
    visibleEdges: count(paths.visibleEdges),
    hiddenEdges: count(paths.hiddenEdges),
  };
}

test("a box below the phone shows three faces and hides three edges", () => {
  expect(drawnPartsOfBox(30)).toEqual({ faces: 3, visibleEdges: 9, hiddenEdges: 3 });
});

test("a box taller than the phone hides its top", () => {
  expect(drawnPartsOfBox(80)).toEqual({ faces: 2, visibleEdges: 7, hiddenEdges: 5 });
});
