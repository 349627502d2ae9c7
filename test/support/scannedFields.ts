const quad = (...corners) => {
  const [left, near, right, far] = corners.map(([x, y]) => ({ x, y }));
  return { left, near, right, far };
};

/** What a record keeps of a doubtful scan whose width was then typed over. */
export const SCANNED = {
  captureMethod: "ar",
  scanConfidence: 0.58,
  scan: {
    scale: "pallet",
    marginIn: { length: 0.8, width: null, height: 1.27 },
    outline: {
      widthPx: 900,
      heightPx: 1200,
      floor: quad([130, 820], [470, 1040], [780, 830], [440, 690]),
      top: quad([90, 330], [480, 440], [830, 335], [440, 270]),
    },
  },
};
