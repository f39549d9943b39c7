export const createCatalog = `
  CREATE TABLE suppliers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    active INTEGER NOT NULL,
    frameCount INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 0
  );

  -- supplierId has no foreign key: a frame can arrive before its supplier.
  CREATE TABLE frames (
    id TEXT PRIMARY KEY,
    supplierId TEXT NOT NULL,
    isStale INTEGER NOT NULL DEFAULT 0,

    -- Derived on write, for filtering and sorting.
    searchText TEXT NOT NULL,
    attributeCode INTEGER NOT NULL,
    colourMask INTEGER NOT NULL,
    lowestPrice REAL,
    highestPrice REAL,
    -- JSON {"<colour bit>:<variant index>": price}. NULL when all variants have the same price.
    variantPrices TEXT,

    modelName TEXT NOT NULL,
    code TEXT NOT NULL,
    type TEXT NOT NULL,
    gender TEXT NOT NULL,
    shape TEXT NOT NULL,
    material TEXT NOT NULL,
    rimType TEXT NOT NULL,
    lensWidthMm INTEGER NOT NULL,
    bridgeMm INTEGER NOT NULL,
    templeMm INTEGER NOT NULL,
    priceMinor INTEGER,
    currency TEXT,
    currencyExponent INTEGER,
    modelUrl TEXT,
    updatedAt TEXT NOT NULL,
    imageUrls TEXT NOT NULL,
    variants TEXT NOT NULL
  );

  -- Covers every filter and sort column. createDeferredIndexes adds two more after the first sync.
  CREATE INDEX frames_by_supplier ON frames (
    supplierId, lensWidthMm, bridgeMm, templeMm, colourMask, lowestPrice, highestPrice, currency,
    attributeCode, variantPrices, searchText
  );

  CREATE INDEX stale_frames ON frames (isStale) WHERE isStale;

  -- The store's own choices. They have no foreign keys, so they outlive any catalog change.
  -- A supplier without a row is enabled and has not been seen.
  CREATE TABLE supplier_settings (
    supplierId TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL DEFAULT 1,
    changedAt TEXT,
    isSeen INTEGER NOT NULL DEFAULT 0
  );

  -- A row means that the frame is in store.
  CREATE TABLE stock_flags (frameId TEXT PRIMARY KEY) WITHOUT ROWID;
`;
