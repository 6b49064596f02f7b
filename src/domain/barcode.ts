import type { CodeType } from '../types/records';

export type BarcodeProblem =
  | 'empty'
  | 'characters'
  | 'length'
  | 'check_digit'
  | 'case_code'
  | 'scientific'
  | 'placeholder'
  | 'symbology';

export interface Barcode {
  type: CodeType;
  /** The lookup code: the one spelling that the cache and duplicates are keyed on. */
  code: string;
}

export type BarcodeResult = ({ ok: true } & Barcode) | { ok: false; reason: BarcodeProblem };

const refuse = (reason: BarcodeProblem): BarcodeResult => ({ ok: false, reason });

export function withCheckDigit(body: string): string {
  const sum = [...body]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3), 0);
  return body + ((10 - (sum % 10)) % 10);
}

const passesCheck = (digits: string) => withCheckDigit(digits.slice(0, -1)) === digits;

function checked(type: CodeType, code: string): BarcodeResult {
  return passesCheck(code) ? { ok: true, type, code } : refuse('check_digit');
}

function readThirteen(digits: string): BarcodeResult {
  if (digits.startsWith('0')) return checked('UPC_A', digits.slice(1));
  return checked(/^97[89]/.test(digits) ? 'ISBN' : 'EAN_13', digits);
}

function readUpcE(digits: string): BarcodeResult {
  if (!/^[01]/.test(digits)) return refuse('check_digit');
  const last = Number(digits[6]);
  const body =
    last <= 2
      ? `${digits.slice(0, 3)}${last}0000${digits.slice(3, 6)}`
      : last <= 4
        ? `${digits.slice(0, last + 1)}00000${digits.slice(last + 1, 6)}`
        : `${digits.slice(0, 6)}0000${last}`;
  return checked('UPC_E', body + digits[7]);
}

// Most UPC-E codes are valid EAN-8 too, so the symbology decides, and for typed codes the first digit.
function readEight(digits: string, symbology: string | undefined): BarcodeResult {
  const [upc, ean] = [readUpcE(digits), checked('EAN_8', digits)];
  if (symbology === 'upce') return upc;
  if (symbology === 'ean8') return ean;
  const [likely, other] = digits.startsWith('0') ? [upc, ean] : [ean, upc];
  return likely.ok ? likely : other;
}

function readIsbn10(text: string): BarcodeResult {
  const sum = [...text].reduce(
    (total, digit, index) => total + (digit === 'X' ? 10 : Number(digit)) * (10 - index),
    0,
  );
  return sum % 11 ? refuse('check_digit') : checked('ISBN', withCheckDigit(`978${text.slice(0, 9)}`));
}

// Fourteen digits are a GTIN-14 if they pass its check, and otherwise a UPC-A with a two-digit add-on.
function readFourteen(digits: string): BarcodeResult {
  if (!passesCheck(digits)) return checked('UPC_A', digits.slice(0, 12));
  return digits.startsWith('0') ? readThirteen(digits.slice(1)) : refuse('case_code');
}

/** Reads a scanned code, or a typed one when there is no symbology. */
export function parseBarcode(text: string, symbology?: string): BarcodeResult {
  const named = symbology
    ?.toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .match(/(ean13|ean8|upca|upce)$/)?.[0];
  if (symbology && !named) return refuse('symbology');

  const plain = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .trim()
    .toUpperCase();
  if (/^\d([.,]\d+)?E\+?\d+$/.test(plain)) return refuse('scientific');
  const digits = plain
    .replace(/^(\]E\d|(ISBN|EAN|UPC|GTIN)([- ]?(8|1[0234]|[AE])(?=[:\s]))?:?)/, '')
    .replace(/[\s\u2010-\u2015\u2212-]/g, '');
  if (!digits) return refuse('empty');
  if (!/^(\d+|\d{9}X)$/.test(digits)) return refuse('characters');
  if (/^0{8,}$/.test(digits)) return refuse('placeholder');

  switch (digits.length) {
    case 8:
      return readEight(digits, plain.startsWith(']E4') ? 'ean8' : named);
    case 10:
      return readIsbn10(digits);
    case 11:
      // A spreadsheet drops the leading zero. If putting it back does not help, a digit is missing.
      return passesCheck(digits) ? checked('UPC_A', `0${digits}`) : refuse('length');
    case 12:
    case 17:
      return checked('UPC_A', digits.slice(0, 12));
    case 13:
    case 15:
    case 18:
      return readThirteen(digits.slice(0, 13));
    case 14:
      return readFourteen(digits);
    default:
      return refuse('length');
  }
}

/** Why a valid lookup code names no product outside one shop, if that is so. */
export function localUseOf(code: string): 'in_store' | 'coupon' | null {
  if (code.length === 8) return /^[02]/.test(code) ? 'in_store' : null;
  const thirteen = code.padStart(13, '0');
  if (/^(0[24]|2)/.test(thirteen)) return 'in_store';
  return /^(05|98[0-4]|99)/.test(thirteen) ? 'coupon' : null;
}
