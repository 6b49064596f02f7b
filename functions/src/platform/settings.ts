import { Fault } from '../../../src/types/fault';

// Settings are read at each call: a declared parameter without a value would stop a deploy at a prompt.
export function setting(name: string, fallback?: string): string {
  const value = process.env[name] || fallback;
  if (value === undefined) throw new Fault('not_configured', `The setting ${name} is missing`);
  return value;
}

export function countSetting(name: string, fallback: number): number {
  const value = setting(name, String(fallback));
  if (!/^\d+$/.test(value)) throw new Fault('not_configured', `The setting ${name} must be a whole number`);
  return Number(value);
}

export function addressSetting(name: string, fallback?: string): string {
  return setting(name, fallback).replace(/\/+$/, '');
}
