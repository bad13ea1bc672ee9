export const validationStrings = {
  titleRequired: 'Give your to-do a title.',
  weekdayRequired: 'Pick at least one day.',
  timeNeedsDate: 'Pick a date for this time.',
  nameRequired: 'Give the category a name.',
  nameTaken: 'You already have a category with this name.',
  invalidColor: 'Use six digits or letters A to F, like #1F9D55.',
  formatTooLong: (maxLength: number): string => `Shorten this to ${maxLength} characters.`,
} as const;
