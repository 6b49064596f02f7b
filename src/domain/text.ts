import { deburr, escape } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export function squeeze(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Cuts at a word boundary; a single longer word is cut between characters as a reader sees them. */
export function cutToFit(text: string, max: number): string {
  if (text.length <= max) return text;
  const boundary = text.slice(0, max + 1).search(/\s\S*$/);
  if (boundary > 0) return text.slice(0, boundary).trimEnd();
  let kept = '';
  for (const character of splitGraphemes(text)) {
    if (kept.length + character.length > max) break;
    kept += character;
  }
  return kept;
}

/** The form in which text is searched and compared: no case, no accents. */
export function fold(text: string): string {
  return (/[^ -~]/.test(text) ? deburr(text) : text).toLowerCase();
}

/** Whether `text` holds `phrase` as whole words, whatever the case, accents and punctuation. */
export function holdsWords(text: string, phrase: string): boolean {
  const words = (value: string) =>
    ` ${squeeze(
      fold(value)
        .replace(/['’]/g, '')
        .replace(/[^\p{L}\p{N}]/gu, ' '),
    )} `;
  return words(text).includes(words(phrase));
}

/** Drops what XML and Firestore cannot carry: control characters and halves of surrogate pairs. */
export function dropUnprintable(text: string): string {
  return text.replace(/[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff\ud800-\udfff]/gu, '');
}

/** Plain text as a listing's HTML. The opening tag also keeps it from starting a formula. */
export function textToHtml(text: string): string {
  return text && `<p>${escape(text).replace(/\r\n?|\n/g, '<br>')}</p>`;
}

/** A key that sorts numbers inside text by value (2, 10, 27, 27A), by putting each one's length before it. */
export function naturalKey(text: string): string {
  return fold(text).replace(
    /0*(\d+)/g,
    (_, digits: string) => String.fromCharCode(48, 48 + digits.length) + digits,
  );
}

/** Sorts by a key that is worked out once for each value. Empty keys go last. */
export function sortByText<T>(values: readonly T[], keyOf: (value: T) => string): T[] {
  return values
    .map((value) => ({ value, key: keyOf(value) || '\uffff' }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ value }) => value);
}
