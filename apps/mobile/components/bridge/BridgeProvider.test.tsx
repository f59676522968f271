import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import { largeBackup } from '@companion/testing/player-backup';
import { planRestoreFrom } from '@/lib/backup/actions';
import { readRecords, restoreRecords } from '@/lib/backup/records';
import { bridgeClient } from '@/lib/bridge/client';
import { pairedBridge } from '@/lib/bridge/test/fakeBridge';
import { queries } from '@/lib/queries';
import { BridgeProvider } from './BridgeProvider';

test('the installed app sends the PC no backup', async () => {
  const bridge = await pairedBridge();
  const text = largeBackup({ runs: 1, cargoNotes: 1, contracts: 1 }, Date.now());
  await restoreRecords((await planRestoreFrom(text)).backup.records);
  render(
    <QueryClientProvider client={queries}>
      <BridgeProvider />
    </QueryClientProvider>,
  );
  await waitFor(() => expect(bridgeClient.getState().status).toBe('connected'));

  // A served page would be ahead of each of these steps, from the moment that it connected.
  await act(async () => {
    await readRecords();
    await bridgeClient.backups.list();
    await bridgeClient.backups.store(new Uint8Array(1));
  });
  expect(bridge.files.backups).toMatchObject([{ size: 1 }]);
});
