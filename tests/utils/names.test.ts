import { getInitials, getShortName } from '~/utils/names';

describe.each([
  ['Nur Aisyah binti Rahman', 'NA', 'Nur Aisyah'],
  ['Kavitha A/P Subramaniam', 'KS', 'Kavitha'],
  ['Joseph anak Luang', 'JL', 'Joseph'],
  ['Mat @ Ahmad bin Salleh', 'MA', 'Mat'],
  ['Tan Wei Ling', 'TW', 'Tan Wei Ling'],
  ["Nurul 'Izzah binti Omar", 'NI', "Nurul 'Izzah"],
  ['Lim Wei Bin', 'LW', 'Lim Wei Bin'],
  [' sofea ', 'S', 'sofea'],
])('%p', (name, expectedInitials, expectedShortName) => {
  test(`has the initials ${expectedInitials}`, () => {
    expect(getInitials(name)).toBe(expectedInitials);
  });

  test(`has the short name ${expectedShortName}`, () => {
    expect(getShortName(name)).toBe(expectedShortName);
  });
});
