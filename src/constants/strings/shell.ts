export const shellStrings = {
  tabs: { today: 'Today', calendar: 'Calendar', stats: 'Stats', settings: 'Settings' },
  databaseErrorTitle: 'Couldn’t open your to-dos',
  databaseErrorMessage: 'Nothing was deleted. Check that this device has free space, then try again.',
  newerDatabaseTitle: 'Dayhue needs an update',
  newerDatabaseMessage: 'Your to-dos were saved by a newer version. Update Dayhue to open them. Nothing was changed.',
  unexpectedErrorTitle: 'Something went wrong',
  unexpectedErrorMessage: 'Your to-dos are safe. Please try again.',
  unknownRouteTitle: 'This link leads nowhere',
  unknownRouteMessage: 'It may be out of date or mistyped.',
  goToToday: 'Go to Today',
} as const;
