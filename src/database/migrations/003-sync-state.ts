export const createSyncState = ``;
