// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { account, settings } from './en/account';
import { batch, batches, bulk } from './en/batches';
import { common, work } from './en/common';
import { category, publish } from './en/ebay';
import { columns, exporting, findings } from './en/exporting';
import { amountProblems, codeProblems, faults } from './en/faults';
import { ai, item, prices, status, titles } from './en/items';
import { photos } from './en/photos';
import { paste, scanner } from './en/scanner';

const translation = {
  account,
  ai,
  amountProblems,
  batch,
  batches,
  bulk,
  category,
  codeProblems,
  columns,
  common,
  exporting,
  faults,
  findings,
  item,
  paste,
  photos,
  prices,
  publish,
  scanner,
  settings,
  status,
  titles,
  work,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
