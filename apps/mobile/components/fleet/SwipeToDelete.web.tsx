// The gesture libraries would be a fifth of a tablet's first download, for this one swipe.
import { useState, type PointerEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteSign, SWIPE_THRESHOLD, useSwipeStyles, type SwipeToDeleteProps } from './SwipeTrack';

/** A finger wanders this far during a tap. */
const SLOP = 10;

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const [fromX, setFromX] = useState<number | null>(null);
  const [pulled, setPulled] = useState(0);

  function follow({ clientX, buttons, currentTarget, pointerId }: PointerEvent) {
    if (fromX === null || buttons === 0 || (pulled === 0 && fromX - clientX < SLOP)) return;
    // This also keeps the row from taking the end of the swipe for a click.
    currentTarget.setPointerCapture(pointerId);
    setPulled(Math.max(0, fromX - clientX));
  }
  async function letGo({ type }: PointerEvent) {
    setFromX(null);
    if (type === 'pointerup' && pulled >= SWIPE_THRESHOLD) await onDelete();
    setPulled(0);
  }

  return (
    <View style={useSwipeStyles().track}>
      <View style={styles.behind}>
        <DeleteSign />
      </View>
      <div
        style={{ transform: `translateX(${-pulled}px)`, touchAction: 'pan-y', userSelect: 'none' }}
        onPointerDown={({ clientX }) => setFromX(clientX)}
        onPointerMove={follow}
        onPointerUp={letGo}
        onPointerCancel={letGo}
      >
        {children}
      </div>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
});
