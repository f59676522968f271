import { Page } from '@/components/layout/Page';

export function PairingScreen() {
  return <Page title="Bridge pairing" />;
}
