export const DEV_RELAY_URL = 'http://localhost:8000';
export const MEMORY_SERVER_PORT = 8001;
export const MEMORY_SERVER_URL = `http://localhost:${MEMORY_SERVER_PORT}`;

/** A test login is this prefix followed by any account name. Only the dev relay and the memory server accept it. */
export const TEST_TOKEN_PREFIX = 'dev.';
