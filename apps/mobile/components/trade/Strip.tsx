import { StyleSheet } from 'react-native';
import { useCardStyle } from '@/components/ui/Card';
import { Box, Column } from '@/components/ui/Flex';
import { IconSquare } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/lib/theme/parts';
import { space, TOUCH_TARGET } from '@/lib/theme/tokens';

interface StripProps {
  icon: IconName;
  label: string;
  title: string;
  action?: string;
  onPress?: () => unknown;
}

/** A slim card above the routes. Its height never changes, so they do not move under a finger. */
export function Strip({ icon, label, title, action, onPress }: StripProps) {
  const Ground = onPress ? Touchable : Box;
  return (
    <Ground testID="aside" onPress={onPress} style={[useCardStyle(), styles.strip]}>
      <IconSquare name={icon} size={32} />
      <Column grow gap="none">
        <Text variant="tiny" tone="muted" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      {action && (
        <Text variant="label" tone="good">
          {action}
        </Text>
      )}
    </Ground>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
});
