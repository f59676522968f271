import { addressText } from '@companion/link/address';
import type { LinkState } from '@companion/link/types';
import { failureText } from '@companion/link/wording';
import { Fact } from '@/components/data/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { IconSquare } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { pairingPreference } from '@/lib/bridge/pairing';
import { millisecondsText, STATUS_LOOKS, useBridgeStatus, useLinkState } from '@/lib/bridge/status';
import { usePreference } from '@/lib/db/preferences';

function explanation(link: LinkState): string {
  if (link.status === 'offline') return failureText(link.failure);
  if (link.status === 'idle') return 'The pairing is not loaded. If this lasts, pair again.';
  if (link.status === 'connecting') return 'Looking for the bridge on your network.';
  return link.dryRun
    ? `${link.pcName} is in a dry run: it logs keys and presses none.`
    : `Encrypted, to ${link.pcName}.`;
}

/** The connection's state and its cause, for the inside of a card. */
export function ConnectionSummary() {
  const [pc] = usePreference(pairingPreference);
  const link = useLinkState((state) => state);
  const { label, icon, tone } = STATUS_LOOKS[useBridgeStatus()];
  return (
    <>
      <Row gap="md" role="status" aria-live="polite">
        <IconSquare name={icon} tone={tone} size={48} />
        <Column grow gap="none">
          <Text variant="heading">{label}</Text>
          <Text variant="small" tone="muted">
            {pc ? explanation(link) : 'Controls and the journal need the bridge on your gaming PC.'}
          </Text>
        </Column>
      </Row>
      {pc && <Fact label="Address" value={addressText(pc)} />}
      {link.status === 'connected' && (
        <Fact label="Round trip" value={millisecondsText(link.roundTripMs)} />
      )}
    </>
  );
}
