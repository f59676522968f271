import { holdEndText, refusalText } from '@companion/link/wording';
import type { BridgeClient, PressRefusal } from '@companion/link/types';
import {
  GUARD_OPEN_MS,
  NO_KEY_TEXT,
  guardStep,
  type Armed,
  type Tile,
} from '@companion/rules/controls';
import { strokeText } from '@companion/shared/controls';
import { createStore } from 'zustand/vanilla';
import { millisecondsText } from '@/lib/bridge/status';

/** What a tile shows. A tile at rest has none. */
export type TileSignal =
  'armed' | 'pressing' | 'sent' | 'held' | 'refused' | 'elevated' | 'outdated';

/** Refusals that last until the player changes something on the PC, so the tile itself names them. */
const REFUSAL_SIGNALS: Partial<Record<PressRefusal['cause'], TileSignal>> = {
  elevated: 'elevated',
  'update-bridge': 'outdated',
};

export interface DeckNotice {
  tone: 'sent' | 'armed' | 'refused';
  title: string;
  detail: string;
}

interface DeckState {
  signals: Record<string, TileSignal | undefined>;
  /** The outcome of the last touch. */
  notice: DeckNotice | null;
}

interface DeckOptions {
  client: Pick<BridgeClient, 'press' | 'release' | 'releaseAll' | 'onHoldEnded'>;
  now(): number;
  feel(event: 'touch' | 'armed' | 'refused'): void;
}

const SIGNAL_MS: Partial<Record<TileSignal, number>> = {
  armed: GUARD_OPEN_MS,
  sent: 700,
  refused: 1500,
  elevated: 4000,
  outdated: 4000,
};
const NOTICE_MS = { sent: 4000, armed: GUARD_OPEN_MS, refused: 8000 };

/**
 * Turns touches into presses, and the bridge's answers into what each tile shows. It lives outside
 * React, so that a press is on its way before anything renders, and only its own tile renders.
 */
export function createDeck({ client, now, feel }: DeckOptions) {
  const store = createStore<DeckState>(() => ({ signals: {}, notice: null }));
  const fades = new Map<string, ReturnType<typeof setTimeout>>();
  let noticeFade: ReturnType<typeof setTimeout> | undefined;
  /** Each tile's newest press. The answer to an older one is no longer news. */
  const latest = new Map<string, { tile: Tile; answer: object }>();
  const holds = new Set<string>();
  let armed: Armed | null = null;

  function signal(tileId: string, next?: TileSignal) {
    clearTimeout(fades.get(tileId));
    const lasts = next && SIGNAL_MS[next];
    if (lasts) fades.set(tileId, setTimeout(signal, lasts, tileId));
    store.setState(({ signals }) => ({ signals: { ...signals, [tileId]: next } }));
  }

  function tell(notice: DeckNotice | null) {
    clearTimeout(noticeFade);
    if (notice) noticeFade = setTimeout(tell, NOTICE_MS[notice.tone], null);
    store.setState({ notice });
  }

  function refuse(tile: Tile, title: string, detail: string, shown: TileSignal = 'refused') {
    holds.delete(tile.id);
    feel('refused');
    signal(tile.id, shown);
    tell({ tone: 'refused', title, detail });
  }

  function disarm() {
    if (armed && store.getState().signals[armed.tileId] === 'armed') signal(armed.tileId);
    if (store.getState().notice?.tone === 'armed') tell(null);
    armed = null;
  }

  async function fire(tile: Tile) {
    const answer = client.press(tile.id);
    latest.set(tile.id, { tile, answer });
    if (tile.mode === 'hold') holds.add(tile.id);
    feel('touch');
    signal(tile.id, 'pressing');

    const result = await answer;
    if (latest.get(tile.id)?.answer !== answer) return;
    if (!result.ok) {
      const { refusal } = result;
      const outcome = refusal.cause === 'no-answer' ? 'not confirmed' : 'not sent';
      return refuse(
        tile,
        `${tile.label} ${outcome}`,
        refusalText(refusal),
        REFUSAL_SIGNALS[refusal.cause],
      );
    }
    signal(tile.id, holds.has(tile.id) ? 'held' : 'sent');
    const detail = `${strokeText(tile)} · ${millisecondsText(result.ms)}`;
    tell({ tone: 'sent', title: `${tile.label} sent`, detail });
  }

  function touchDown(tile: Tile) {
    const step = tile.guarded ? guardStep(armed, tile.id, now()) : 'fire';
    if (step === 'wait' || holds.has(tile.id)) return;
    disarm();
    if (tile.keys.length === 0) return refuse(tile, `${tile.label} has no key`, `${NO_KEY_TEXT}.`);
    if (step === 'fire') return void fire(tile);

    armed = { tileId: tile.id, at: now() };
    latest.delete(tile.id);
    feel('armed');
    signal(tile.id, 'armed');
    const detail = 'Touch it again to fire. Any other tile cancels.';
    tell({ tone: 'armed', title: `${tile.label} is armed`, detail });
  }

  function touchUp(tileId: string) {
    if (!holds.delete(tileId)) return;
    client.release(tileId);
    if (store.getState().signals[tileId] === 'held') signal(tileId, 'sent');
  }

  /** Ends every hold and closes every guard. A tap runs to its end on the PC. */
  function letGo() {
    disarm();
    [...holds].forEach(touchUp);
    client.releaseAll();
  }

  return {
    store,
    touchDown,
    touchUp,
    letGo,

    /** A screen reader has no finger to follow, so there a hold lasts until the next activation. */
    activate: (tile: Tile) => (holds.has(tile.id) ? touchUp(tile.id) : touchDown(tile)),

    /** Starts listening to the bridge. What it returns lets go of everything and stops. */
    open() {
      const stopListening = client.onHoldEnded((tileId, cause) => {
        const tile = latest.get(tileId)?.tile;
        if (!tile) return;
        latest.delete(tileId);
        refuse(tile, tile.label, holdEndText(cause));
      });
      return () => {
        stopListening();
        letGo();
        latest.clear();
        fades.forEach(clearTimeout);
        clearTimeout(noticeFade);
        store.setState(store.getInitialState());
      };
    },
  };
}

export type Deck = ReturnType<typeof createDeck>;
