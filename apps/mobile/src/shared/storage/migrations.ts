/** Entry n takes a database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS = [
  `
  CREATE TABLE measurements (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL,
    syncError TEXT,
    -- The reference and the notes in the form that search compares.
    referenceKey TEXT NOT NULL,
    notesKey TEXT NOT NULL,
    reference TEXT NOT NULL,
    handlingUnit TEXT NOT NULL,
    pieces INTEGER NOT NULL,
    lengthIn REAL NOT NULL,
    widthIn REAL NOT NULL,
    heightIn REAL NOT NULL,
    enteredLengthUnit TEXT NOT NULL,
    weightLbPerPiece REAL NOT NULL,
    enteredWeightUnit TEXT NOT NULL,
    totalWeightLb REAL NOT NULL,
    cubicFeet REAL NOT NULL,
    densityPcf REAL NOT NULL,
    freightClass TEXT NOT NULL,
    classStandardVersion TEXT NOT NULL,
    captureMethod TEXT NOT NULL,
    scanConfidence REAL,
    snapshotRef TEXT,
    notes TEXT NOT NULL,
    scanJson TEXT
  ) STRICT;

  CREATE INDEX measurementsByTime
    ON measurements (createdAt, id, freightClass, cubicFeet, totalWeightLb) WHERE deleted = 0;
  CREATE INDEX measurementsByClass ON measurements (freightClass, createdAt, id) WHERE deleted = 0;
  CREATE INDEX measurementsByReference ON measurements (referenceKey, createdAt) WHERE deleted = 0;

  CREATE TABLE classTables (version TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;

  CREATE TABLE exportJobs (
    id TEXT PRIMARY KEY,
    fromDay TEXT NOT NULL,
    toDay TEXT NOT NULL,
    classFilterJson TEXT NOT NULL,
    rowCount INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT
  `,
];
