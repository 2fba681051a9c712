import type { Page } from '@playwright/test';

import { en } from '~/i18n/en';
import { ms } from '~/i18n/ms';

/** Gives ` Claim approved ` for `Claim approved.`, so that `includes` matches whole words. */
function normalizeWords(text: string) {
  return ` ${text.match(/\p{L}+/gu)?.join(' ') ?? ''} `;
}

/** The literal text of every string in `resource`, split at its placeholders. */
function listPhrases(resource: string | object): string[] {
  if (typeof resource !== 'string') return Object.values(resource).flatMap(listPhrases);
  return resource.split(/{{\w+}}/).map(normalizeWords);
}

// Words such as "Panel" and "Status" are the same in both languages.
const malayText = listPhrases(ms).join('\n');
const englishPhrases = [...new Set(listPhrases(en))].filter(
  (phrase) => !malayText.includes(phrase),
);

/** Lists the phrases of the English resources in the page's text, labels and placeholders. */
export async function findEnglishText(page: Page) {
  const texts = await page
    .locator('body :not(script, noscript, style)')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        ...['aria-label', 'alt', 'placeholder'].map((name) => element.getAttribute(name) ?? ''),
        ...Array.from(element.childNodes, (node) => node.nodeValue ?? ''),
      ]),
    );
  const pageText = texts.map(normalizeWords).join('\n');
  return englishPhrases
    .filter((phrase) => pageText.includes(phrase))
    .map((phrase) => phrase.trim());
}
