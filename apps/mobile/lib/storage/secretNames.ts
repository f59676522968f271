export const SECRET_NAMES = ['marketKey', 'bridgeSecret'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];
