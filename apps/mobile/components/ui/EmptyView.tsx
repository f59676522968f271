import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName, NextStep } from '@/lib/theme/parts';
import type { Tone } from '@/lib/theme/schemes';
import { space } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Column } from './Flex';
import { IconSquare } from './Icon';
import { Text } from './Text';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: NextStep;
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyView({ icon, title, message, tone, action, children }: EmptyViewProps) {
  return (
    <Column align="center" style={styles.blank}>
      <IconSquare name={icon} tone={tone} size={64} />
      <Text variant="heading" center>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" center>
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

export function NoMatches() {
  return <EmptyView icon="search-outline" title="Nothing matches" message="Try fewer letters." />;
}

const styles = StyleSheet.create({
  blank: {
    alignSelf: 'center',
    maxWidth: 440,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
});
