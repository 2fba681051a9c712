/** Each language is labelled in its own words, whichever language is active. */
export const LANGUAGE_OPTIONS = [
  { value: 'ms', label: 'Bahasa Melayu' },
  { value: 'en', label: 'English' },
] as const;
