import { toSVG } from 'bwip-js/node';
import { escape, once } from 'es-toolkit';
import { PRODUCTS, UNKNOWN_CODE } from '../samples/products';
import type { DriveFile } from './drive';
import type { LiveListing } from './ebay/trading';
import type { Mail } from './inbox';
import { page } from './support';

export const barcodeSvg = (code: string) =>
  toSVG({
    bcid: { 8: 'ean8', 12: 'upca' }[code.length] ?? 'ean13',
    text: code,
    height: 16,
    includetext: true,
  });

const barcodes = once(() =>
  [...PRODUCTS, { code: UNKNOWN_CODE, brand: '', name: 'A code that no source knows' }]
    .map(
      ({ code, brand, name }) =>
        `<figure>${barcodeSvg(code)}<figcaption>${brand} ${name}<br><code>${code}</code></figcaption></figure>`,
    )
    .join(''),
);

function tree(files: DriveFile[], parent: string | undefined): string {
  const children = files.filter((file) => file.parents?.[0] === parent && !file.trashed);
  return children.length
    ? `<ul>${children.map((file) => `<li>${escape(file.name)}${tree(files, file.id)}`).join('')}</ul>`
    : '';
}

export function homePage({
  mail,
  listings,
  drive,
}: {
  mail: Mail[];
  listings: LiveListing[];
  drive: DriveFile[];
}): string {
  const messages = mail
    .slice(0, 10)
    .map(
      ({ to, subject, text }) =>
        `<article><b>${escape(subject)}</b> to ${escape(to)}<p>${escape(text)}</article>`,
    );
  const live = listings.map(
    ({ id, seller, title, price, pictures }) =>
      `<article>${pictures.map((url) => `<img alt="" height="64" src="/ebay/pictures/${url.split('/').at(-1)}">`).join(' ')}<br><b>${escape(title)}</b> ${escape(price)}<br>Listing ${id} by ${escape(seller)}</article>`,
  );
  return page(
    'Shelfwren stand-ins',
    `<p>Reload to see what is new.
    <h2>Inbox</h2>${messages.join('') || 'No mail yet.'}
    <h2>eBay listings</h2>${live.join('') || 'Nothing is published yet.'}
    <h2>Google Drive</h2>${tree(drive, undefined) || 'Nothing is copied yet.'}
    <h2>Sample barcodes</h2><div class="codes">${barcodes()}</div>`,
  );
}
