import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { Panes, type PanesProps } from './Panes';
import { Scroller } from './Scroller';

/** Two scrolling panes. Where only one fits, the right one's content follows the left one's. */
export function ScrollingPanes({ left, right, share }: PanesProps) {
  const { twoPanes } = useFormFactor();
  return (
    <Panes
      share={share}
      left={
        <Scroller>
          {left}
          {!twoPanes && right}
        </Scroller>
      }
      right={twoPanes && <Scroller>{right}</Scroller>}
    />
  );
}
