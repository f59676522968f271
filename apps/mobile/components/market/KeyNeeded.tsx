import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { setSampleMode } from '@/lib/settings/sampleMode';

export const KEY_NEEDED = { title: 'Key needed', icon: 'key-outline' } as const;

export function useSettingsLink() {
  const openTab = useOpenTab();
  return { label: 'Open Settings', onPress: () => openTab('Profile') };
}

interface KeyNeededProps {
  rejected: boolean;
  message?: string;
  /** Closes the sheet that this stands in, which would otherwise cover Settings. */
  onLeave?: () => void;
}

export function KeyNeeded({ rejected, message, onLeave }: KeyNeededProps) {
  const settings = useSettingsLink();
  const leaving = (next: () => unknown) => () => {
    onLeave?.();
    return next();
  };
  return (
    <EmptyView
      {...KEY_NEEDED}
      tone="warn"
      message={
        rejected
          ? 'UEX rejected your key. Test it again or replace it.'
          : (message ?? 'Prices, ships and places come from UEX, with a free key of your own.')
      }
      action={{ ...settings, onPress: leaving(settings.onPress) }}
    >
      {!onLeave && (
        <Button mode="text" label="Try with sample data" onPress={() => setSampleMode(true)} />
      )}
    </EmptyView>
  );
}
