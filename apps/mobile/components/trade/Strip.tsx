import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { IconSquare, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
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
  return (
    <Card flush onPress={onPress} style={styles.strip}>
      <IconSquare name={icon} size={32} />
      <Column grow gap="none">
        <Txt kind="tiny" tone="muted" numberOfLines={1}>
          {label}
        </Txt>
        <Txt kind="label" numberOfLines={1}>
          {title}
        </Txt>
      </Column>
      {action && (
        <Txt kind="label" tone="good">
          {action}
        </Txt>
      )}
    </Card>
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
