import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '@/lib/theme/tokens';

interface FlexProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Take the room that is left in the parent. */
  grow?: boolean;
  wrap?: boolean;
}

const flexing = (flexDirection: 'row' | 'column', defaults: Pick<FlexProps, 'gap' | 'align'>) =>
  function Flex(props: FlexProps) {
    const { gap = 'none', align, justify, grow, wrap, style, ...rest } = { ...defaults, ...props };
    const layout: FlexStyle = {
      flexDirection,
      gap: gap === 'none' ? 0 : space[gap],
      alignItems: align,
      justifyContent: justify,
      flex: grow ? 1 : undefined,
      flexWrap: wrap ? 'wrap' : undefined,
    };
    return <View {...rest} style={[layout, style]} />;
  };

export const Row = flexing('row', { gap: 'sm', align: 'center' });
export const Column = flexing('column', { gap: 'md' });
