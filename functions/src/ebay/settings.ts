import { addressSetting, setting } from '../platform/settings';

export const isEbayConfigured = () => !!process.env.EBAY_CLIENT_ID && !!process.env.EBAY_CLIENT_SECRET;

export const ebayKeys = () => ({ id: setting('EBAY_CLIENT_ID'), secret: setting('EBAY_CLIENT_SECRET') });

export const ebayHosts = () => ({
  consent: addressSetting('EBAY_AUTH_URL', 'https://auth.ebay.com'),
  api: addressSetting('EBAY_API_URL', 'https://api.ebay.com'),
  media: addressSetting('EBAY_MEDIA_URL', 'https://apim.ebay.com'),
  identity: addressSetting('EBAY_IDENTITY_URL', 'https://apiz.ebay.com'),
});

export const EBAY_TIMEOUT_MS = 20_000;
