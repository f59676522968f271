import { Notice } from '@/components/ui/Notice';
import { enterFullScreen } from '@/lib/display/fullScreen';

export function HomeScreenTip() {
  return (
    <Notice
      tone="neutral"
      icon="expand-outline"
      title="Use the whole screen"
      message="Choose Add to Home Screen in the browser’s menu. If it asks to pair again there, it then offers your records."
      action={enterFullScreen ? { label: 'Full screen', onPress: enterFullScreen } : undefined}
    />
  );
}
