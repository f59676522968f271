import { distanceLabel, minutesLabel } from './wording';

test.each([
  [0.2, '1 min'],
  [59.4, '59 min'],
  [59.6, '1 h'],
  [126, '2 h 6 min'],
])('%d minutes read as %s', (minutes, label) => {
  expect(minutesLabel(minutes)).toBe(label);
});

test.each([
  [{ gm: 0.15, jumps: 0, guessed: false }, '0.15 Gm'],
  [{ gm: 117.3, jumps: 1, guessed: true }, 'roughly 117 Gm · 1 jump'],
])('%j reads as %s', (trip, label) => {
  expect(distanceLabel(trip)).toBe(label);
});
