import { Notice } from '@/components/ui/Notice';

export function SlowNotice({ more = '' }: { more?: string }) {
  return (
    <Notice
      tone="warn"
      icon="hourglass-outline"
      title="UEX is slow to answer"
      message={`Still waiting. ${more}`.trim()}
    />
  );
}
