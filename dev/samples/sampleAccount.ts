import { findProvenUser } from '../../functions/src/auth/accounts';
import { DAY_MS } from '../../functions/src/platform/firebase';
import { SAMPLE_LOGIN } from './login';
import { PRODUCTS } from './products';
import { addAccount, addBatch } from './records';

const LOTS = [
  ['Victorian walnut mantel clock', 'clock-time-ten', 120],
  ['Student violin with bow and case', 'violin', 80],
  ['Pair of oak dining chairs', 'chair-school', 60],
  ['Framed harbour watercolour, unsigned', 'image-frame', 40],
  ['Portable typewriter, 1960s', 'typewriter', 50],
  ['Silver-plated tea service', 'tea', 90],
] as const;

/** Makes the sample account with three batches, unless it is there already. */
export async function addSampleAccount(email = SAMPLE_LOGIN.email): Promise<void> {
  if (await findProvenUser(email)) return;
  const uid = await addAccount(email, SAMPLE_LOGIN.password);
  const stock = PRODUCTS.slice(3);

  await addBatch(
    uid,
    { name: 'Paperbacks' },
    stock
      .filter(({ kind }) => kind === 'book')
      .map(({ code }, index) => ({ code, photos: index < 3 ? 1 : 0, priceCents: index ? null : 750 })),
    Date.now() - 9 * DAY_MS,
  );
  await addBatch(
    uid,
    { name: 'Estate sale, Elm Street', skuPrefix: '', skuNext: LOTS.length + 1 },
    LOTS.map(([title, glyph, low], index) => ({
      title,
      glyph,
      description: `${title}. Light wear in keeping with its age.`,
      sku: String(index + 1),
      photos: 3,
      priceCents: low * 50,
      lowEstimateCents: low * 100,
      highEstimateCents: low * 150,
      consignor: 'C-104',
    })),
    Date.now() - DAY_MS,
  );
  await addBatch(uid, { name: 'Garage shelves' }, [
    { code: '4012345999990' },
    ...stock
      .filter(({ kind }) => kind !== 'book')
      .slice(0, 14)
      .map(({ code, cents }, index) => ({
        code,
        location: 'Bin B4',
        quantity: index % 6 === 1 ? 2 : 1,
        photos: index % 5 === 4 ? 0 : 3,
        priceCents: index % 3 ? Math.round((cents * 0.7) / 50) * 50 : null,
      })),
  ]);
}
