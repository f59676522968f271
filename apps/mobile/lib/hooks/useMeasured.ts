import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

/** A view's size once it is known. A hidden screen measures nothing on web, which is ignored. */
export function useMeasured(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  return [
    size,
    ({ nativeEvent }) => {
      const { width, height } = nativeEvent.layout;
      if (width > 0 && (width !== size?.width || height !== size.height))
        setSize({ width, height });
    },
  ];
}
