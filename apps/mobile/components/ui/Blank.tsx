import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/lib/theme/schemes';
import { space } from '@/lib/theme/tokens';
import { Action } from './Action';
import { Column } from './Flex';
import { IconSquare, type IconName } from './Icon';
import type { NextStep } from './Notice';
import { Txt } from './Txt';

interface BlankProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: NextStep;
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ icon, title, message, tone, action, children }: BlankProps) {
  return (
    <Column align="center" style={styles.blank}>
      <IconSquare name={icon} tone={tone} size={64} />
      <Txt kind="heading" center>
        {title}
      </Txt>
      {!!message && (
        <Txt tone="muted" center>
          {message}
        </Txt>
      )}
      {action && <Action {...action} />}
      {children}
    </Column>
  );
}

export function NoMatches() {
  return <Blank icon="search-outline" title="Nothing matches" message="Try fewer letters." />;
}

const styles = StyleSheet.create({
  blank: {
    alignSelf: 'center',
    maxWidth: 440,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
});
