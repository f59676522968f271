import { workingSize } from '@companion/ocr/limits';
import type { Box, ScanPicture } from '@companion/shared/scan';
import { useState } from 'react';
import { Image, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

const MAX_ZOOM = 8;
const ZOOM_STEP = 1.6;
const FOCUS_MARGIN = 1.1;

interface PictureViewerProps {
  picture: ScanPicture;
  /** The part to show at first, in the pixels that the picture was read at. */
  focus: Box | null;
}

/** The scanned picture, filling its parent, to drag and zoom while comparing it with the form. */
export function PictureViewer({ picture, focus }: PictureViewerProps) {
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });
  const fit = Math.min(frame.width / picture.width, frame.height / picture.height);
  const [width, height] = [picture.width * fit, picture.height * fit];

  function move(factor: number, byX: number, byY: number) {
    'worklet';
    const before = view.get();
    const zoom = clamp(before.zoom * factor, 1, MAX_ZOOM);
    const spareX = Math.max(0, width * zoom - frame.width) / 2;
    const spareY = Math.max(0, height * zoom - frame.height) / 2;
    view.set({
      zoom,
      x: clamp((before.x * zoom) / before.zoom + byX, -spareX, spareX),
      y: clamp((before.y * zoom) / before.zoom + byY, -spareY, spareY),
    });
  }

  function fitFocus({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setFrame(layout);
    if (!focus) return;
    const read = workingSize(picture);
    const { left, right, top, bottom } = focus;
    if (Math.min(left, top) < 0 || right > read.width || bottom > read.height) return;
    const whole = Math.min(layout.width / read.width, layout.height / read.height);
    const close = Math.min(layout.width / (right - left), layout.height / (bottom - top));
    const zoom = clamp(close / FOCUS_MARGIN / whole || 1, 1, MAX_ZOOM);
    view.set({
      zoom,
      x: (zoom * whole * (read.width - left - right)) / 2,
      y: (zoom * whole * (read.height - top - bottom)) / 2,
    });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pan().onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange, 0, 0)),
  );
  const placed = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <View style={styles.frame} onLayout={fitFocus}>
      <GestureDetector gesture={gestures}>
        <View style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, placed]}>
            <Image
              accessibilityLabel="The scanned picture"
              source={{ uri: picture.uri }}
              resizeMode="contain"
              // Android would otherwise decode it at the frame's size, too coarse to zoom into.
              resizeMethod="scale"
              style={styles.picture}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={styles.buttons}>
        <IconButton
          mode="contained-tonal"
          icon="remove"
          label="Zoom out"
          onPress={() => move(1 / ZOOM_STEP, 0, 0)}
        />
        <IconButton
          mode="contained-tonal"
          icon="add"
          label="Zoom in"
          onPress={() => move(ZOOM_STEP, 0, 0)}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  frame: {
    flex: 1,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: corner.lg,
    backgroundColor: tones.neutral.wash,
  },
  picture: { width: '100%', height: '100%', pointerEvents: 'none' },
  buttons: { position: 'absolute', left: space.sm, top: space.sm },
}));
