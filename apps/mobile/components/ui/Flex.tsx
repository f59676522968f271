import type { FlexStyle, ViewProps } from 'react-native';
import { keptStyle } from '@/lib/theme/keptStyle';
import { space, type Space } from '@/lib/theme/tokens';
import { plainView } from './plain';

interface FlexProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Take the room that is left in the parent. */
  grow?: boolean;
  wrap?: boolean;
}

const flexing = (
  flexDirection: 'row' | 'column',
  usualGap: Space | 'none',
  usualAlign?: 'center',
) =>
  function Flex(props: FlexProps) {
    const { gap = usualGap, align = usualAlign, justify, grow, wrap, style, ...rest } = props;
    const key = `${flexDirection} ${gap} ${align} ${justify} ${grow} ${wrap}`;
    const layout = keptStyle(key, () => ({
      flexDirection,
      gap: gap === 'none' ? 0 : space[gap],
      alignItems: align,
      justifyContent: justify,
      flex: grow ? 1 : undefined,
      flexWrap: wrap ? 'wrap' : undefined,
    }));
    return plainView({ ...rest, style: [layout, style] });
  };

export const Box = flexing('column', 'none');
export const Row = flexing('row', 'sm', 'center');
export const Column = flexing('column', 'md');
