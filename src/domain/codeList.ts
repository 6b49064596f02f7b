import { LIMITS } from '../types/limits';
import { parseBarcode, type Barcode, type BarcodeProblem } from './barcode';

export interface BadEntry {
  line: number;
  text: string;
  reason: BarcodeProblem;
}

export type CodeList = { ok: true; codes: Barcode[]; bad: BadEntry[]; headings: string[] } | { ok: false };

const MAX_CHARACTERS = LIMITS.pastedCodes * 200;

// Spaces either group one code's digits or part several codes; only whole codes are eight or more long.
function entriesOf(line: string): string[] {
  return line
    .replace(/\b(\d),(\d+E\+)/gi, '$1.$2')
    .split(/[,;\t|]/)
    .map((cell) =>
      cell
        .trim()
        .replace(/^=?["']|"$/g, '')
        .replace(/^(\d{8,})\.0+$/, '$1')
        .trim(),
    )
    .flatMap((cell) => (/^[\dXx-]{8,}(\s+[\dXx-]{8,})+$/.test(cell) ? cell.split(/\s+/) : [cell]))
    .filter(Boolean);
}

const looksLikeCode = (text: string) => /\d{5}/.test(text) || /^[\d\s-]+$/.test(text);

/** Reads pasted codes. Lines above the first code that hold nothing like one are headings. */
export function parseCodeList(text: string): CodeList {
  if (text.length > MAX_CHARACTERS) return { ok: false };
  const codes: Barcode[] = [];
  const bad: BadEntry[] = [];
  const headings: string[] = [];

  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    const entries = entriesOf(line).map((entry) => ({ entry, result: parseBarcode(entry) }));
    const atTop = codes.length + bad.length === 0;
    if (atTop && entries.length && !entries.some(({ entry, result }) => result.ok || looksLikeCode(entry))) {
      headings.push(line.trim());
      continue;
    }
    for (const { entry, result } of entries) {
      if (result.ok) codes.push({ type: result.type, code: result.code });
      else bad.push({ line: index + 1, text: entry, reason: result.reason });
    }
    if (codes.length > LIMITS.pastedCodes) return { ok: false };
  }
  return { ok: true, codes, bad, headings };
}
