/** What All to-dos opens with. `limit` fills a screen, and doubles as the user scrolls. */
export const INITIAL_SEARCH = { query: '', categoryFilter: undefined, limit: 25 };
