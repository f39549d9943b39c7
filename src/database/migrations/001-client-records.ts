export const createClientRecords = `
  -- One row, written by setup. Each account has its own database.
  CREATE TABLE retailer (
    authUserId TEXT PRIMARY KEY,
    storeName TEXT NOT NULL,
    currency TEXT NOT NULL,
    failedPinCount INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE clients (
    -- AUTOINCREMENT never reuses the number of a deleted client.
    referenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    firstName TEXT NOT NULL,
    lastName TEXT NOT NULL,
    dateOfBirth TEXT,
    phone TEXT,
    email TEXT,
    pdMm REAL,
    faceShape TEXT,
    notes TEXT,
    searchName TEXT NOT NULL,
    phoneDigits TEXT NOT NULL,
    lastVisitAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  -- Covers the list order and every search predicate.
  CREATE INDEX clients_by_last_visit
    ON clients (lastVisitAt, referenceNumber, searchName, phoneDigits);
  CREATE INDEX clients_by_name ON clients (searchName, phoneDigits);

  CREATE TABLE client_photos (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    angle TEXT NOT NULL,
    filePath TEXT NOT NULL,
    widthPx INTEGER NOT NULL,
    heightPx INTEGER NOT NULL,
    capturedAt TEXT NOT NULL,
    faceAnchors TEXT,
    UNIQUE (clientId, angle)
  );

  CREATE TABLE try_on_placements (
    clientPhotoId TEXT NOT NULL REFERENCES client_photos (id) ON DELETE CASCADE,
    frameId TEXT NOT NULL,
    offsetX REAL NOT NULL,
    offsetY REAL NOT NULL,
    scale REAL NOT NULL,
    tiltDeg REAL NOT NULL,
    PRIMARY KEY (clientPhotoId, frameId)
  );

  -- No foreign key to the catalog: an item outlives its frame.
  CREATE TABLE shortlist_items (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    frameId TEXT NOT NULL,
    variantId TEXT NOT NULL,
    supplierId TEXT NOT NULL,
    supplierName TEXT NOT NULL,
    modelName TEXT NOT NULL,
    code TEXT NOT NULL,
    colourName TEXT NOT NULL,
    sizeLabel TEXT NOT NULL,
    thumbnailUrl TEXT,
    snapshotPath TEXT,
    snapshotDetails TEXT,
    source TEXT NOT NULL,
    favourite INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX shortlist_items_by_client ON shortlist_items (clientId, variantId);
  CREATE INDEX shortlist_items_by_supplier ON shortlist_items (supplierId, frameId);

  -- Client files that no row names. isStaged marks a file whose save is still running.
  CREATE TABLE unreferenced_files (
    path TEXT PRIMARY KEY,
    isStaged INTEGER NOT NULL DEFAULT 0
  );

  CREATE TRIGGER release_photo_file AFTER DELETE ON client_photos
  BEGIN
    INSERT INTO unreferenced_files (path) VALUES (OLD.filePath);
  END;

  CREATE TRIGGER release_snapshot_file AFTER DELETE ON shortlist_items
  WHEN OLD.snapshotPath IS NOT NULL
  BEGIN
    INSERT INTO unreferenced_files (path) VALUES (OLD.snapshotPath);
  END;

  CREATE TRIGGER release_replaced_snapshot_file AFTER UPDATE OF snapshotPath ON shortlist_items
  WHEN OLD.snapshotPath IS NOT NULL AND OLD.snapshotPath IS NOT NEW.snapshotPath
  BEGIN
    INSERT INTO unreferenced_files (path) VALUES (OLD.snapshotPath);
  END;
`;
