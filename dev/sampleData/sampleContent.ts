import { PALETTE } from '@/constants/palette';
import type { ClockTime, Weekday } from '@/types/dates';

export const SAMPLE_CATEGORIES = {
  Work: PALETTE.Blue,
  Health: PALETTE.Green,
  Home: PALETTE.Orange,
  Study: PALETTE.Violet,
  Family: PALETTE.Pink,
};

export type SampleCategory = keyof typeof SAMPLE_CATEGORIES;

export interface SampleTodo {
  title: string;
  category?: SampleCategory;
  /** Days from today. A to-do without it has no date. */
  dayOffset?: number;
  time?: ClockTime;
  notes?: string;
  subtasks?: string[];
  doneSubtaskCount?: number;
  isDone?: boolean;
}

export interface SampleHabit extends SampleTodo {
  dayOffset: number;
  /** Absent for a daily habit. */
  weekdays?: Weekday[];
  /** The number of done occurrences between the last miss and today. */
  streak: number;
}

export const SAMPLE_HABITS: SampleHabit[] = [
  {
    title: 'Morning routine',
    category: 'Health',
    dayOffset: -92,
    time: '07:00',
    notes: 'Phone stays in the kitchen until this is done.',
    subtasks: ['Glass of water', 'Stretch for 10 minutes', 'Plan the day'],
    streak: 11,
    isDone: true,
  },
  { title: 'Gym', category: 'Health', dayOffset: -85, time: '18:30', weekdays: [1, 3, 5], streak: 3 },
  { title: 'Spanish, 15 minutes', category: 'Study', dayOffset: -60, weekdays: [1, 2, 3, 4, 5], streak: 4 },
  { title: 'Take out the recycling', category: 'Home', dayOffset: -90, weekdays: [2], streak: 6 },
  { title: 'Call home', category: 'Family', dayOffset: -88, time: '17:00', weekdays: [7], streak: 9 },
];

export const SAMPLE_TODOS: SampleTodo[] = [
  { title: 'Send last month’s invoices', category: 'Work', dayOffset: -1 },
  {
    title: 'Prepare the roadmap review',
    category: 'Work',
    dayOffset: 0,
    time: '15:00',
    notes: 'The draft is at https://example.com/roadmap',
    subtasks: ['Collect the team’s estimates', 'Pick three priorities', 'Update the timeline slide', 'Send the agenda'],
    doneSubtaskCount: 2,
  },
  { title: 'Book a meeting room', category: 'Work', dayOffset: 0, isDone: true },
  { title: 'Call the plumber about the kitchen tap and ask for a quote', category: 'Home', dayOffset: 0 },
  { title: 'Team meeting', category: 'Work', dayOffset: 1, time: '15:00' },
  { title: 'Renew the car insurance', category: 'Home', dayOffset: 3 },
  { title: 'Dentist', category: 'Health', dayOffset: 5, time: '08:30' },
  {
    title: 'Quarterly planning',
    category: 'Work',
    dayOffset: 7,
    time: '10:00',
    subtasks: ['Review last quarter', 'Draft the goals', 'Agree on owners'],
  },
  { title: 'Order the birthday cake', category: 'Family', dayOffset: 7 },
  { title: 'Vocabulary test', category: 'Study', dayOffset: 12, time: '19:00' },
  { title: 'Submit the expense report', category: 'Work', dayOffset: 16 },
  { title: 'Book the summer train tickets', category: 'Family', dayOffset: 24 },
  {
    title: 'Repaint the hallway',
    category: 'Home',
    subtasks: ['Choose a color', 'Buy paint and tape', 'Fill the holes', 'Paint two coats'],
    doneSubtaskCount: 1,
  },
  { title: 'Find a conversation class', category: 'Study' },
  { title: 'Sell the old bike' },
];

/** The titles from which three months of completed to-dos are drawn. */
export const PAST_TITLES: Record<SampleCategory, string[]> = {
  Work: ['Write the status update', 'Review the contract', 'Reply to the supplier', 'Plan the sprint', 'File receipts'],
  Health: ['Refill the prescription', 'Long walk', 'Plan the week’s meals'],
  Home: ['Buy groceries', 'Water the plants', 'Pay the electricity bill', 'Do the laundry'],
  Study: ['Finish the grammar chapter', 'Return the library books'],
  Family: ['Print the holiday photos', 'Buy a present', 'Plan Sunday lunch'],
};
