import { isLocalHost, isPort } from '@companion/link/address';
import { CODE_LENGTH, DEFAULT_PORT } from '@companion/link/limits';
import type { BridgeAddress } from '@companion/link/types';
import { failureText } from '@companion/link/wording';
import { z } from 'zod';

const MAX_TYPED_LENGTH = 200;
const typed = z.string().max(MAX_TYPED_LENGTH, 'That is too long.');

const squeezed = (text: string) => text.normalize('NFKC').replace(/\s/g, '').toLowerCase();

/** Takes "ws://192.168.1.20:4821/" apart. Commas are what some number pads offer for a point. */
function splitAddress(text: string): { host: string; port?: string } {
  const bare = squeezed(text)
    .replace(/^[a-z]+:\/\/|\/$/g, '')
    .replace(/,/g, '.');
  const [, bracketed, plain, port] = /^(?:\[(.*)\]|([^:]*))(?::(\d*))?$/.exec(bare) ?? [];
  return { host: bracketed ?? plain ?? bare, port: port || undefined };
}

function hostFault(host: string): string | null {
  if (isLocalHost(host)) return null;
  if (host === '') return 'Enter the address that the bridge shows.';
  return z.ipv4().or(z.ipv6()).safeParse(host).success
    ? failureText({ cause: 'not-local' })
    : 'Enter the address as the bridge shows it, such as 192.168.1.20.';
}

const addressFields = z.object({ host: typed, port: typed });
export type AddressFields = z.input<typeof addressFields>;

/** A port may also be typed after the host. A blank one is the bridge's usual port. */
export const addressFormSchema = addressFields.transform((fields, context) => {
  const { host, port: attached } = splitAddress(fields.host);
  const separate = squeezed(fields.port) || `${DEFAULT_PORT}`;
  const port = attached ?? separate;

  const refuse = (field: keyof typeof fields, message: string | null) =>
    message && context.addIssue({ code: 'custom', path: [field], message });
  refuse('host', hostFault(host));
  if (!/^\d+$/.test(port) || !isPort(Number(port))) {
    refuse(attached ? 'host' : 'port', 'A port is a number from 1 to 65535.');
  } else if (![port, `${DEFAULT_PORT}`].includes(separate)) {
    refuse('port', `The address ends in port ${port}. Clear one of the two.`);
  }
  return { host, port: Number(port) };
});

const codeSchema = typed
  .transform((text) => squeezed(text).replace(/[-–.]/g, ''))
  .refine(
    (code) => code.length === CODE_LENGTH && /^\d+$/.test(code),
    `Enter the ${CODE_LENGTH} digits that the bridge shows.`,
  );

export const pairingFormSchema = addressFormSchema.and(z.object({ code: codeSchema }));
export type PairingFields = z.input<typeof pairingFormSchema>;

/** What the form opens with: the parts of a pairing link, or else the address already paired. */
export function startingFields(
  link: Partial<PairingFields> | undefined,
  paired: BridgeAddress | null,
): PairingFields {
  const given = (value: unknown) => typed.safeParse(value).data;
  return {
    host: given(link?.host) ?? paired?.host ?? '',
    port: given(link?.port) ?? `${paired?.port ?? DEFAULT_PORT}`,
    code: given(link?.code) ?? '',
  };
}
