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
    -- 'upload' or 'download', until the phone and the server both have the snapshot.
    snapshotTransfer TEXT,
    -- What sync must do next with this row, how often that has failed, and when to try again.
    syncStep TEXT AS (iif(syncState = 'synced', snapshotTransfer, 'push')),
    failures INTEGER NOT NULL DEFAULT 0,
    retryAtMs INTEGER NOT NULL DEFAULT 0,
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
    editedAt TEXT,
    scanJson TEXT
  ) STRICT;

  -- It holds what search, shipments and the daily totals sift, so that they need not visit the table.
  CREATE INDEX measurementsByTime
    ON measurements (createdAt, id, cubicFeet, totalWeightLb, freightClass, referenceKey, notesKey)
    WHERE deleted = 0;
  CREATE INDEX measurementsByClass ON measurements (freightClass, createdAt, id) WHERE deleted = 0;

  -- These two hold only unfinished rows, so a sync with nothing to do reads nothing.
  CREATE INDEX syncQueue
    ON measurements (syncStep, retryAtMs, createdAt DESC) WHERE syncStep IS NOT NULL;
  CREATE INDEX snapshotsToDownload ON measurements (snapshotRef) WHERE syncStep = 'download';

  CREATE TABLE classTables (version TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;

  CREATE TABLE exportJobs (
    id TEXT PRIMARY KEY,
    fromDay TEXT NOT NULL,
    toDay TEXT NOT NULL,
    classFilterJson TEXT NOT NULL,
    search TEXT NOT NULL,
    rowCount INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT
  `,
];
