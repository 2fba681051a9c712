export const MAX_AMOUNT_SEN = 1_000_000_000;

const SEN_PER_RINGGIT = 100;
const GROUPED_AMOUNT_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
// Some keypads offer only a comma, so a comma before one or two digits is a decimal separator.
const UNGROUPED_AMOUNT_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;

/** Parses ringgit text without floating-point arithmetic. Returns `null` for invalid text. */
export function parseAmountSen(text: string): number | null {
  const amountText = text.trim().replace(/^RM\s*/i, '');
  const match =
    GROUPED_AMOUNT_PATTERN.exec(amountText) ?? UNGROUPED_AMOUNT_PATTERN.exec(amountText);
  if (!match) return null;

  const [, ringgitDigits = '', senDigits = ''] = match;
  if (ringgitDigits === '' && senDigits === '') return null;

  const amountSen = Number(ringgitDigits.replaceAll(',', '') + senDigits.padEnd(2, '0'));
  return Number.isSafeInteger(amountSen) ? amountSen : null;
}

/** Formats 100000 as `1,000.00`. `amountSen` is not negative. */
export function formatAmountInput(amountSen: number): string {
  const ringgitDigits = String(Math.trunc(amountSen / SEN_PER_RINGGIT));
  const senDigits = String(amountSen % SEN_PER_RINGGIT).padStart(2, '0');
  return `${ringgitDigits.replace(/\B(?=(\d{3})+$)/g, ',')}.${senDigits}`;
}

/** Formats 100000 as `RM1,000.00`, a form that `Intl` produces in no locale. */
export function formatAmount(amountSen: number): string {
  return `${amountSen < 0 ? '-' : ''}RM${formatAmountInput(Math.abs(amountSen))}`;
}
