const DIGIT_SEQUENCE_PATTERN = /\+?\d[\d ().\u00a0\u2010-\u2015-]*/g;
const MIN_DIGIT_COUNT = 7;
/** A prefix and 10 digits for 011, 9 for other mobiles and 03, and 8 for the other area codes. */
const COMPLETE_NUMBER_PATTERN = /^6?0(11\d{8}|[13]\d{8}|[4-9]\d{7})/;

/** Joins digit groups until they form a Malaysian number; what follows is another or an extension. */
function joinFirstNumber(sequence: string): string {
  let digits = '';
  for (const group of sequence.match(/\d+/g) ?? []) {
    digits += group;
    if (COMPLETE_NUMBER_PATTERN.test(digits)) break;
  }
  return sequence.startsWith('+') || digits.startsWith('60') ? `+${digits}` : digits;
}

/**
 * Returns the first dialable number in a directory cell, which may hold a label, several numbers
 * or an extension. Returns `null` when the cell holds none.
 */
export function parseFirstPhoneNumber(cellText: string | null): string | null {
  const sequences = cellText?.match(DIGIT_SEQUENCE_PATTERN) ?? [];
  return sequences.map(joinFirstNumber).find((number) => number.length >= MIN_DIGIT_COUNT) ?? null;
}
