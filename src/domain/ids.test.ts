import { deriveOccurrenceId } from './ids';

it('derives the UUID v5 that the stored format specifies', () => {
  expect(deriveOccurrenceId('00000000-0000-4000-8000-000000000001', '2027-03-01')).toBe(
    '3b535e68-bae2-5953-93ea-e430d8fe5f7a',
  );
});
