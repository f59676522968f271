import { Button } from '@/components/ui/Button';
import { forgetPairing } from '@/lib/bridge/pairing';
import { ask } from '@/lib/feedback/question';

async function confirmAndForget() {
  const sure = await ask({
    title: 'Forget this PC?',
    message: 'Controls and the journal stop until you pair again. Your tiles are kept.',
    yes: 'Forget',
    destructive: true,
  });
  if (sure) await forgetPairing();
}

export function ForgetButton() {
  return <Button label="Forget this PC" mode="text" tone="bad" onPress={confirmAndForget} />;
}
