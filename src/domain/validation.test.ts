import { UNCATEGORIZED } from '@/constants/palette';

import { EMPTY_TASK_FORM } from './taskEdit';
import {
  colorHexSchema,
  createCategoryFormSchema,
  parseDateParameter,
  type TaskForm,
  taskFormSchema,
} from './validation';

function parseTask(fields: Partial<TaskForm>) {
  return taskFormSchema.safeParse({ ...EMPTY_TASK_FORM, title: 'Read', ...fields });
}

describe('taskFormSchema', () => {
  it.each<[string, Partial<TaskForm>]>([
    ['title', { title: '   ' }],
    ['title', { title: 'a'.repeat(201) }],
    ['notes', { notes: 'a'.repeat(2001) }],
    ['weekdays', { recurrence: 'weekly' }],
    ['dueTime', { dueTime: '09:00' }],
    ['dueDate', { dueDate: '2027-02-30' }],
    ['subtasks.0.title', { subtasks: [{ id: 'a', title: 'a'.repeat(201) }] }],
  ])('reports an invalid %s', (expectedPath, fields) => {
    expect(parseTask(fields).error?.issues.map((issue) => issue.path.join('.'))).toEqual([expectedPath]);
  });

  it('counts an emoji as one character', () => {
    expect(parseTask({ title: '🎉'.repeat(200) }).success).toBe(true);
  });

  it('trims the title', () => {
    expect(parseTask({ title: '  Read \n' }).data?.title).toBe('Read');
  });

  it('removes NUL and unpaired surrogates', () => {
    expect(parseTask({ title: 'a\0b\ud83c 🎉' }).data?.title).toBe('ab 🎉');
  });
});

describe('colorHexSchema', () => {
  it.each(['#1f9d55', '1F9D55', ' #1F9D55 '])('normalizes %j', (text) => {
    expect(colorHexSchema.parse(text)).toBe('#1F9D55');
  });

  it.each(['', '#FFF', '#12345G', '#1234567'])('rejects %j', (text) => {
    expect(colorHexSchema.safeParse(text).success).toBe(false);
  });
});

describe('createCategoryFormSchema', () => {
  const work = { id: 'a', name: 'Work', colorHex: '#000000' };

  it.each(['work ', 'Uncategorized'])('rejects the taken name %j', (name) => {
    expect(createCategoryFormSchema([work, UNCATEGORIZED]).safeParse({ ...work, name }).success).toBe(false);
  });

  it('accepts an unchanged name that another category also has', () => {
    expect(createCategoryFormSchema([work, { ...work, id: 'b' }], 'Work').safeParse(work).success).toBe(true);
  });
});

it.each([undefined, 'soon', '2027-13-01'])('ignores the link date %j', (parameter) => {
  expect(parseDateParameter(parameter)).toBeNull();
});
