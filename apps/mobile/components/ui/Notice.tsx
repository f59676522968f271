import { StyleSheet } from 'react-native';
import type { IconName, NextStep } from '@/lib/theme/parts';
import type { Tone } from '@/lib/theme/schemes';
import { corner, space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { Button } from './Button';
import { Box, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warn: 'warning-outline',
  bad: 'alert-circle-outline',
};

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
    <Row
      wrap
      gap="none"
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].wash }]}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <Box grow style={styles.words}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {!!message && (
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        )}
      </Box>
      {action && <Button {...action} mode="text" tone={tone} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { columnGap: space.sm, paddingHorizontal: space.md, borderRadius: corner.md },
  words: { minWidth: '40%', paddingVertical: space.sm },
  action: { marginLeft: 'auto', marginRight: -space.md },
});
