import { around, aroundLog, type Answer, type Question } from "../fit/assumptions.ts";
import { EDGE_UNKNOWNS } from "../fit/scene.ts";
import type { EdgeScale, Marks, PalletScale, ScanCase, SheetScale } from "../scanCase.ts";
import { sheetBendsPx } from "../checkScan.ts";

/** Pallets are built to about a quarter of an inch. */
const PALLET_SPREAD_IN = 0.2;
/** The size is remembered between scans, so an odd pallet can go unnoticed. */
const OTHER_PALLET_CHANCE = 0.04;
/** The sides of common pallets run from 32 to 48 in. */
const OTHER_PALLET_SPREAD = 0.15;
/** An edge is taped or read off a label, to the nearest half inch or so. */
const EDGE_SPREAD_IN = 0.15;
/** The sheet may lie anywhere, any way round. */
const ANYWHERE = around(0, 10);

/** Which way round is the thing of known size, and is it what the person chose? */
export function scaleQuestion({ scale, marks }: ScanCase): Question {
  switch (scale.kind) {
    case "pallet":
      return palletQuestion(scale);
    case "sheet":
      return sheetQuestion(scale, marks);
    case "edge":
      return [knownEdge(scale)];
    case "phoneHeight":
      return [{ chance: 1 }];
  }
}

function palletQuestion({ lengthIn, widthIn }: PalletScale): Question {
  const side = (sizeIn: number) => aroundLog(sizeIn, PALLET_SPREAD_IN / sizeIn);
  const pallet = (share: number, leftIn: number, rightIn: number) => ({
    chance: share * (1 - OTHER_PALLET_CHANCE),
    beliefs: { logLeft: side(leftIn), logRight: side(rightIn) },
  });
  const anySide = aroundLog(Math.sqrt(lengthIn * widthIn), OTHER_PALLET_SPREAD);
  const other = {
    chance: OTHER_PALLET_CHANCE,
    otherPallet: true,
    beliefs: { logLeft: anySide, logRight: anySide },
  };
  if (lengthIn === widthIn) return [pallet(1, lengthIn, widthIn), other];
  return [pallet(0.5, lengthIn, widthIn), pallet(0.5, widthIn, lengthIn), other];
}

function sheetQuestion({ lengthIn, widthIn }: SheetScale, marks: Marks): Question {
  const clockwise = sheetBendsPx(marks).every((bend) => bend > 0);
  const sheet = (firstIn: number, secondIn: number) => ({
    chance: 0.5,
    sheet: { firstIn, secondIn: clockwise ? -secondIn : secondIn },
    beliefs: { sheetX: ANYWHERE, sheetY: ANYWHERE, sheetTurn: ANYWHERE },
  });
  return [sheet(lengthIn, widthIn), sheet(widthIn, lengthIn)];
}

function knownEdge({ edge, lengthIn }: EdgeScale): Answer {
  const belief = aroundLog(lengthIn, EDGE_SPREAD_IN / lengthIn);
  return { chance: 1, beliefs: { [EDGE_UNKNOWNS[edge]]: belief } };
}
