/**
 * The script at index N migrates schema version N to N + 1. Append only: phones hold databases
 * that the released scripts created. docs/storage.md describes the columns.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE Scan (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'saved')),
    imageUri TEXT NOT NULL,
    originalUri TEXT NOT NULL,
    thumbnailUri TEXT NOT NULL,
    corners TEXT NOT NULL,
    rotationDegrees INTEGER NOT NULL,
    warnings TEXT NOT NULL,
    rows INTEGER NOT NULL,
    cols INTEGER NOT NULL,
    meanConfidence REAL NOT NULL,
    searchText TEXT NOT NULL,
    text TEXT NOT NULL,
    brailleUnicode TEXT NOT NULL
  ) STRICT;

  CREATE INDEX ScanByCreatedAt ON Scan (createdAt);

  CREATE TABLE Cell (
    scanId TEXT NOT NULL REFERENCES Scan (id) ON DELETE CASCADE,
    row INTEGER NOT NULL,
    col INTEGER NOT NULL,
    dots INTEGER NOT NULL CHECK (dots BETWEEN 0 AND 63),
    detectedDots INTEGER NOT NULL CHECK (detectedDots BETWEEN 0 AND 63),
    x REAL NOT NULL,
    y REAL NOT NULL,
    w REAL NOT NULL,
    h REAL NOT NULL,
    confidence REAL NOT NULL,
    output TEXT NOT NULL,
    role TEXT NOT NULL,
    PRIMARY KEY (scanId, row, col)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Report (
    id TEXT NOT NULL PRIMARY KEY,
    scanId TEXT REFERENCES Scan (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    note TEXT NOT NULL,
    expectedText TEXT NOT NULL,
    sharedAt TEXT,
    subjectId TEXT
  ) STRICT;
  `,
];
