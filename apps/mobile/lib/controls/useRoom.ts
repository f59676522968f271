import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import { useMeasured } from '@/lib/hooks/useMeasured';

/** The size of the view that is given `ruler`. `onLayout` alone would tell it a frame too late. */
export function useRoom() {
  const [room, onLayout] = useMeasured();
  const ref = useRef<View>(null);
  const measure = useEffectEvent(() => {
    const { width = 0, height = 0 } = ref.current?.getBoundingClientRect?.() ?? {};
    // Rounded as a browser's `onLayout` will be, which then changes nothing.
    const layout = { width: Math.round(width), height: Math.round(height) };
    onLayout({ nativeEvent: { layout } } as LayoutChangeEvent);
  });
  useLayoutEffect(() => measure(), []);
  return [room, { ref, onLayout }] as const;
}
