import { uniq } from 'es-toolkit';
import { LIMITS } from '../types/limits';
import { cutToFit, holdsWords, squeeze } from './text';

export const TITLE_TOKENS = ['brand', 'model', 'name', 'size', 'color', 'condition', 'qty'] as const;
type Token = (typeof TITLE_TOKENS)[number];
export type TitleValues = Partial<Record<Token, string | null>>;

// Fetched sizes and colours are often false, so the built-in pattern leaves them out.
export const BUILT_IN_TEMPLATE = '{brand} {name}';

/** Splits text around its tokens, keeping them. */
export const splitTokens = (text: string) => text.split(/(\{[^{}]*\})/);

const tokenOf = (part: string) => TITLE_TOKENS.find((token) => part.toLowerCase() === `{${token}}`);

/** `unknownTokens` holds names without their braces; they stay in the text as written. */
export function renderTitle(
  template: string,
  values: TitleValues,
): { text: string; unknownTokens: string[] } {
  const parts = splitTokens(template).map((part, index) => ({
    part,
    braced: index % 2 === 1,
    token: index % 2 ? tokenOf(part) : undefined,
  }));
  const brandIsInName =
    !!values.name &&
    !!values.brand &&
    parts.some(({ token }) => token === 'name') &&
    holdsWords(values.name, values.brand);
  const text = parts
    .map(({ part, token }) =>
      !token ? part : token === 'brand' && brandIsInName ? '' : (values[token] ?? ''),
    )
    .join('');
  return {
    text: cutToFit(squeeze(text), LIMITS.title),
    unknownTokens: uniq(
      parts.filter(({ braced, token }) => braced && !token).map(({ part }) => part.slice(1, -1)),
    ),
  };
}

/** Puts a token in at the caret, with a space on either side. A full pattern stays as it is. */
export function insertToken(template: string, at: number, token: Token): string {
  const longer = squeeze(`${template.slice(0, at)} {${token}} ${template.slice(at)}`);
  return longer.length > LIMITS.template ? template : longer;
}
