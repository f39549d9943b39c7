export const createCatalog = ``;
