import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** Comma-grouped as in the game, whatever the device's locale: 1,250,000 or 0.8. */
export function figure(value: number, decimals = 0): string {
  const [whole = '', fraction = ''] = Math.abs(value).toFixed(decimals).split('.');
  const shown = fraction.replace(/0+$/, '');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',') + (shown && `.${shown}`);
  return value < 0 && digits !== '0' ? `−${digits}` : digits;
}

export const auec = (value: number): string => `${figure(value)} aUEC`;

export const scu = (value: number): string => `${figure(value, 2)} SCU`;

/** A gain or a loss: +1,200 or −300. */
export const signed = (value: number): string => (value >= 0.5 ? '+' : '') + figure(value);

/** For tiles and chart labels with no room for every digit: 1.25M or 340k. */
export function compact(value: number): string {
  const size = Math.abs(value);
  if (size >= 999_995_000) return `${figure(value / 1e9, 2)}B`;
  if (size >= 999_500) return `${figure(value / 1e6, 2)}M`;
  return size >= 10_000 ? `${figure(value / 1e3)}k` : figure(value);
}

export const orUnknown = <T>(value: T | null, show: (known: T) => string): string =>
  value === null ? 'unknown' : show(value);

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${figure(count)} ${count === 1 ? one : many}`;

/** Facts on one line, without the empty ones: Cooler · Size 2. */
export const dotted = (...parts: (string | false | 0 | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Floored: minutes under an hour, hours under 48, then days. A time in the future is "0 min". */
export function ageLabel(observedAt: number, now: number): string {
  const elapsed = Math.max(0, now - observedAt);
  const hours = Math.floor(elapsed / millisecondsInHour);
  if (hours < 1) return `${Math.floor(elapsed / millisecondsInMinute)} min`;
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} d`;
}

/** A price observed before this time is stale. One exactly `staleHours` old is still fresh. */
export const staleBefore = (now: number, staleHours: number): number =>
  now - staleHours * millisecondsInHour;
