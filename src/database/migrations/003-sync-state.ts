export const createSyncState = `
  -- One row. The positions are the server's opaque strings.
  CREATE TABLE sync_state (
    suppliersUpdatedSince TEXT,
    -- NULL until a pull of the whole catalog has finished.
    framesUpdatedSince TEXT,
    framesCursor TEXT,
    -- Frames stored before framesCursor, for the progress bar.
    pulledFrameCount INTEGER NOT NULL DEFAULT 0,
    lastCatalogSyncAt TEXT
  );
  INSERT INTO sync_state DEFAULT VALUES;

  -- Counts each supplier's frames with try-on without reading their rows.
  CREATE INDEX frames_with_models ON frames (supplierId) WHERE modelUrl IS NOT NULL;

  -- The suppliers chosen with "Download for offline".
  CREATE TABLE offline_suppliers (supplierId TEXT PRIMARY KEY) WITHOUT ROWID;

  -- Frames whose files are all cached. A row counts only while frameUpdatedAt is current.
  CREATE TABLE downloaded_frames (
    frameId TEXT PRIMARY KEY,
    frameUpdatedAt TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE cached_files (
    url TEXT PRIMARY KEY,
    sizeBytes INTEGER NOT NULL,
    -- Epoch milliseconds. The download counts as the first view.
    lastViewedAt INTEGER NOT NULL,
    -- Whether the last eviction found the file in a shortlist or an offline download.
    isPinned INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
`;
