import { isPressable, type Tile } from '@companion/rules/controls';
import { useFocusEffect } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';
import { bridgeClient } from '@/lib/bridge/client';
import { useStayAwake } from '@/lib/display/useStayAwake';
import { clearToast } from '@/lib/feedback/toast';
import { createDeck, type Deck } from './deck';
import { onAway } from './onAway';

const HAPTICS = {
  touch: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  armed: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** The deck of the screen that shows `tiles`. It holds no key unless that screen is in front. */
export function useDeck(tiles: readonly Tile[], connected: boolean): Deck {
  const [deck] = useState(() =>
    createDeck({
      client: bridgeClient,
      now: () => performance.now(),
      // Many tablets have no haptics, which must not stop a press.
      feel: (event) => void HAPTICS[event]().catch(() => {}),
    }),
  );

  useStayAwake();
  useEffect(() => {
    if (connected) bridgeClient.setTiles(tiles.filter(isPressable));
  }, [tiles, connected]);
  useEffect(() => (connected ? deck.letGo : undefined), [deck, connected]);
  useFocusEffect(
    useCallback(() => {
      // A toast would cover tiles, where a blind tap could land on its Undo.
      clearToast();
      const stops = [deck.open(), onAway(deck.letGo)];
      return () => stops.forEach((stop) => stop());
    }, [deck]),
  );
  return deck;
}
