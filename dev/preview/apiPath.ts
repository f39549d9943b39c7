/** The preview forwards this path to the server, which does not allow cross-origin requests. */
export const API_PATH = '/api';
