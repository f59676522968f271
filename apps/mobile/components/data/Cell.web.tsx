import {
  useEffect,
  useEffectEvent,
  type CSSProperties,
  type ReactNode,
  type RefObject,
} from 'react';

interface CellProps {
  ref: RefObject<HTMLDivElement | null>;
  style: CSSProperties;
  onLayout: (event: { nativeEvent: { layout: { width: number; height: number } } }) => void;
  children: ReactNode;
}

/** The list needs only a row's size. A `View` would also find its place, through every ancestor. */
export function Cell({ ref, style, onLayout, children }: CellProps) {
  const report = useEffectEvent(({ clientWidth: width, clientHeight: height }: Element) =>
    onLayout({ nativeEvent: { layout: { width, height } } }),
  );
  useEffect(() => {
    const cell = ref.current!;
    const observer = new ResizeObserver(() => report(cell));
    observer.observe(cell);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <div ref={ref} style={{ display: 'flex', ...style }}>
      {children}
    </div>
  );
}
