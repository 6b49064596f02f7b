/** Where uploaded photos live. Whoever deploys hands one in at `index.ts`; see docs/deploying.md. */
export interface MediaStore {
  /** Stores the JPEG at `localUri`. Putting a key again is allowed. */
  put(localUri: string, key: string): Promise<{ key: string; url: string }>;
  /** Succeeds also when the key is not there. */
  delete(key: string): Promise<void>;
  /** A lasting, direct link to the image. Marketplaces need https. */
  urlFor(key: string): string;
}
