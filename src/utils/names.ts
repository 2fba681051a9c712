/** Words that link a given name to a parent's name or, for `@`, to an alias. */
const CONNECTOR_PATTERN = /^(bin|binti|bte?\.?|b\.|a\/[lpk]|[sd]\/o|anak|ak\.?|@)$/i;

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

/** `Kavitha a/p Subramaniam` gives `KS`. */
export function getInitials(name: string): string {
  return splitWords(name)
    .filter((word) => !CONNECTOR_PATTERN.test(word))
    .flatMap((word) => word.match(/\p{L}/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/**
 * `Nur Aisyah binti Rahman` gives `Nur Aisyah`. A name without a connector stays whole, because
 * its first word may be the family name.
 */
export function getShortName(name: string): string {
  const words = splitWords(name);
  const connectorIndex = words.slice(0, -1).findIndex((word) => CONNECTOR_PATTERN.test(word));
  return (connectorIndex > 0 ? words.slice(0, connectorIndex) : words).join(' ');
}
