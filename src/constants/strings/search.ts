export const searchStrings = {
  placeholder: 'Search all to-dos',
  clear: 'Clear search',
  sections: {
    noDate: 'No date',
    overdue: 'Overdue',
    upcoming: 'Upcoming',
    repeating: 'Repeating',
    completed: 'Completed',
  },
  emptyTitle: 'No to-dos yet',
  emptyMessage: 'Everything you add is listed here, with or without a date.',
  noResultsTitle: 'No matches',
  noResultsMessage: 'Search looks in titles, notes and sub-tasks. Try fewer words or another category.',
} as const;
