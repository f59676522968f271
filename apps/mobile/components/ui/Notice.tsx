import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/lib/theme/schemes';
import { corner, space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { Action } from './Action';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warn: 'warning-outline',
  bad: 'alert-circle-outline',
};

export interface NextStep {
  label: string;
  onPress: () => unknown;
}

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: NextStep;
}

/** A slim banner. */
export function Notice({ title, message, tone = 'info', icon, action }: NoticeProps) {
  const { tones } = useScheme();
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].wash }]}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <View style={styles.words}>
        <Txt kind="label" tone={tone}>
          {title}
        </Txt>
        {!!message && (
          <Txt kind="small" tone={tone}>
            {message}
          </Txt>
        )}
      </View>
      {action && <Action {...action} look="plain" tone={tone} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
  },
  words: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '45%', paddingHorizontal: space.xs },
});
