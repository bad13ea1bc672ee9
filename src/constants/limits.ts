/** Text limits count Unicode code points, as the relay does. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_CATEGORY_NAME_LENGTH = 30;

export const MAX_PREVIOUS_SCHEDULES = 2000;

/** Today lists the most recent overdue to-dos up to this count and links to the rest. */
export const MAX_OVERDUE_ROWS = 300;

export const TOMBSTONE_RETENTION_DAYS = 30;
