import { isPressable, type Tile } from '@companion/rules/controls';
import { useFocusEffect } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { bridgeClient } from '@/lib/bridge/client';
import { clearToast } from '@/lib/feedback/toast';
import { createDeck, type Deck } from './deck';
import { onAway } from './onAway';

const HAPTICS = {
  touch: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  armed: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Many tablets have no haptics, and a browser may refuse a wake lock. Neither stops a press. */
const ifPossible = (nicety: Promise<void>) => void nicety.catch(() => {});

function keepAwake(): () => void {
  const activate = () => ifPossible(activateKeepAwakeAsync('controls'));
  activate();
  // A browser drops its wake lock whenever the page is hidden.
  const waking = AppState.addEventListener('change', (state) => state === 'active' && activate());
  return () => {
    waking.remove();
    ifPossible(deactivateKeepAwake('controls'));
  };
}

/** The deck of the screen that shows `tiles`. It holds no key unless that screen is in front. */
export function useDeck(tiles: readonly Tile[], connected: boolean): Deck {
  const [deck] = useState(() =>
    createDeck({
      client: bridgeClient,
      now: () => performance.now(),
      feel: (event) => ifPossible(HAPTICS[event]()),
    }),
  );

  useEffect(() => bridgeClient.setTiles(tiles.filter(isPressable)), [tiles]);
  useEffect(() => (connected ? deck.letGo : undefined), [deck, connected]);
  useFocusEffect(
    useCallback(() => {
      // A toast would cover tiles, where a blind tap could land on its Undo.
      clearToast();
      const stops = [deck.open(), onAway(deck.letGo), keepAwake()];
      return () => stops.forEach((stop) => stop());
    }, [deck]),
  );
  return deck;
}
