import { formatCount } from './common';

function getPronoun(count: number): string {
  return count === 1 ? 'it' : 'them';
}

export const categoryStrings = {
  title: 'Categories',
  create: 'New category',
  createFirst: 'Make a category',
  edit: 'Edit category',
  delete: 'Delete category',
  deleted: 'Category deleted',
  name: 'Name',
  color: 'Color',
  customColor: 'Custom color',
  emptyTitle: 'Give your day some color',
  emptyMessage: 'Make a category for work, health or home. Its color follows its to-dos everywhere.',
  deleteEmptyMessage: 'It has no to-dos.',
  formatOpenCount: (count: number): string => `${count} open`,
  formatDeleteTitle: (name: string): string => `Delete “${name}”?`,
  formatDeleteMessage: (count: number): string =>
    `It has ${formatCount(count, 'to-do')}. What should happen to ${getPronoun(count)}?`,
  formatKeepTodos: (count: number): string => `Move ${getPronoun(count)} to Uncategorized`,
  formatDeleteTodos: (count: number): string => `Delete ${getPronoun(count)} too`,
} as const;
