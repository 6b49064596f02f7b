import { attempt, memoize } from 'es-toolkit';
import jsonata from 'jsonata';
import { z } from 'zod';
import { Fault } from '../../../src/types/fault';
import type { CodeType } from '../../../src/types/records';
import { setting } from '../platform/settings';

const SETTING_REFERENCE = /\$\{(\w+)\}/g;

export const settingsIn = (text: string) => [...text.matchAll(SETTING_REFERENCE)].map((match) => match[1]!);
export const fillSettings = (text: string) =>
  text.replace(SETTING_REFERENCE, (_, name: string) => process.env[name] ?? '');

const sourceSchema = z.strictObject({
  name: z.string().min(1).max(60),
  url: z.string().includes('{code}'),
  headers: z.record(z.string(), z.string()).default({}),
  map: z.string().check((context) => {
    const [error] = attempt(() => jsonata(context.value));
    if (error)
      context.issues.push({ code: 'custom', input: context.value, message: (error as Error).message });
  }),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional(),
  types: z.array(z.enum(['UPC_A', 'UPC_E', 'EAN_8', 'EAN_13', 'ISBN'])).optional(),
  notFoundStatuses: z.array(z.int()).default([404]),
  slowDownStatuses: z.array(z.int()).default([429]),
  requestsPerSecond: z.number().positive().optional(),
  graceMs: z.int().min(0).default(1000),
});
export type Source = z.infer<typeof sourceSchema>;

const faulty = (source: unknown, field: string, problem: string) =>
  new Fault('not_configured', `Source "${source}", ${field}: ${problem}`);

export function parseSource(raw: unknown, index = 0): Source {
  const { data, error } = sourceSchema.safeParse(raw);
  if (data) return data;
  const { path, message } = error.issues[0]!;
  throw faulty((raw as Source | null)?.name ?? `number ${index + 1}`, path.join('.') || 'its keys', message);
}

export function requireSettingsOf(source: Source): Source {
  for (const [field, text] of Object.entries({ url: source.url, headers: JSON.stringify(source.headers) })) {
    const missing = settingsIn(text).find((name) => !process.env[name]);
    if (missing) throw faulty(source.name, field, `the setting ${missing} is missing`);
  }
  if (!URL.canParse(fillSettings(source.url))) throw faulty(source.name, 'url', 'not an address');
  return source;
}

const parseSources = memoize((json: string): Source[] => {
  const [, list] = attempt(() => JSON.parse(json) as unknown);
  if (!Array.isArray(list) || !list.length)
    throw new Fault('not_configured', 'LOOKUP_SOURCES must be a JSON list of sources');
  const sources = list.map(parseSource).map(requireSettingsOf);
  const repeated = sources.find(
    ({ name }, index) => sources.findIndex((other) => other.name === name) !== index,
  );
  if (repeated) throw faulty(repeated.name, 'name', 'used twice');
  return sources;
});

export const configuredSources = () => parseSources(setting('LOOKUP_SOURCES'));

export const serves = (source: Source, type: CodeType) => source.types?.includes(type) ?? true;
