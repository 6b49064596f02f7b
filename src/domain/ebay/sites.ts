import type { EbaySite } from '../../types/ebay';

export const EBAY_SITES = {
  US: {
    tradingId: 0,
    name: 'US',
    country: 'US',
    currency: 'USD',
    language: 'en-US',
    domain: 'ebay.com',
    template: 'US',
  },
  UK: {
    tradingId: 3,
    name: 'UK',
    country: 'GB',
    currency: 'GBP',
    language: 'en-GB',
    domain: 'ebay.co.uk',
    template: 'GB',
  },
  DE: {
    tradingId: 77,
    name: 'Germany',
    country: 'DE',
    currency: 'EUR',
    language: 'de-DE',
    domain: 'ebay.de',
    template: 'DE',
  },
  AU: {
    tradingId: 15,
    name: 'Australia',
    country: 'AU',
    currency: 'AUD',
    language: 'en-AU',
    domain: 'ebay.com.au',
    template: 'AU',
  },
  CA: {
    tradingId: 2,
    name: 'Canada',
    country: 'CA',
    currency: 'CAD',
    language: 'en-CA',
    domain: 'ebay.ca',
    template: 'ENCA',
  },
} as const satisfies Record<EbaySite, object>;

export function siteOfRegion(region: string | null): EbaySite {
  return (Object.keys(EBAY_SITES) as EbaySite[]).find((site) => EBAY_SITES[site].country === region) ?? 'US';
}

export function soldSearchUrl(site: EbaySite, query: string): string {
  return `https://www.${EBAY_SITES[site].domain}/sch/i.html?_nkw=${encodeURIComponent(query)}&LH_Sold=1&LH_Complete=1`;
}

export function listingUrl(site: EbaySite, listingId: string): string {
  return `https://www.${EBAY_SITES[site].domain}/itm/${encodeURIComponent(listingId)}`;
}
