import { z } from 'zod';
import { EBAY_SITES } from '../../../src/domain/ebay/sites';
import type { EbaySite } from '../../../src/types/ebay';
import { failAs, Fault } from '../../../src/types/fault';
import { TokenRefused } from '../oauth/tokens';
import { EBAY_TIMEOUT_MS, ebayHosts } from './settings';

const errorsSchema = z.object({
  errors: z.array(z.object({ errorId: z.number(), message: z.string().default('') })),
});

export class EbayRefusal extends Fault {
  constructor(
    readonly status: number,
    readonly errorId: number | undefined,
    /** eBay's own words. */
    readonly explanation: string,
  ) {
    super(status === 429 ? 'ebay_limit' : 'ebay_failed', `eBay answered ${status}, error ${errorId}`);
  }
}

export const marketplaceOf = (site: EbaySite) => `EBAY_${EBAY_SITES[site].country}`;

interface RestCall {
  token: string;
  path: string;
  site?: EbaySite;
  host?: 'api' | 'media' | 'identity';
  query?: Record<string, string>;
  body?: FormData;
}

/** A reply with no body is read as an empty object. */
export async function callRest<T>(
  schema: z.ZodType<T>,
  { token, path, site = 'US', host = 'api', query, body }: RestCall,
): Promise<T> {
  const response = await fetch(
    `${ebayHosts()[host]}${path}${query ? `?${new URLSearchParams(query)}` : ''}`,
    {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${token}`,
        'accept-language': EBAY_SITES[site].language,
        'x-ebay-c-marketplace-id': marketplaceOf(site),
      },
      body,
      signal: AbortSignal.timeout(EBAY_TIMEOUT_MS),
    },
  ).catch(failAs('ebay_failed'));
  if (response.status === 401) throw new TokenRefused();

  const reply: unknown = response.status === 204 ? {} : await response.json().catch(() => null);
  const { data } = schema.safeParse(reply);
  if (response.ok && data !== undefined) return data;
  const error = errorsSchema.safeParse(reply).data?.errors[0];
  throw new EbayRefusal(response.status, error?.errorId, error?.message ?? '');
}
