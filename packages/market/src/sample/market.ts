import type { CallOptions, MarketData } from '../market-data';
import { MarketError } from '../problem';
import { sampleHulls } from './hulls';
import { sampleLocations, sampleTravel } from './map';
import { samplePrices } from './prices';
import { sampleShop, sampleWares } from './shop';

export interface SampleSwitches {
  /** Every call fails as if the provider could not be reached. */
  fail: boolean;
  /** Every call fails as if the key were wrong. */
  reject: boolean;
  delayMs: number;
}

export interface SampleMarket extends MarketData {
  /** Can be changed at any time. */
  switches: SampleSwitches;
}

const pause = (ms: number, signal?: AbortSignal) =>
  new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });

/** Real places and hulls with invented prices, whose ages count back from the clock. */
export function sampleMarket({
  now,
  ...given
}: { now: () => number } & Partial<SampleSwitches>): SampleMarket {
  const switches = { fail: false, reject: false, delayMs: 0, ...given };
  async function reach({ signal }: CallOptions = {}) {
    if (switches.delayMs > 0) await pause(switches.delayMs, signal);
    if (signal?.aborted) throw new MarketError({ kind: 'cancelled' });
    if (switches.fail) throw new MarketError({ kind: 'unreachable' });
    if (switches.reject) throw new MarketError({ kind: 'keyRejected' });
  }
  const call =
    <List>(build: (now: number) => List) =>
    async (options?: CallOptions) => {
      await reach(options);
      return { list: build(now()), skipped: 0 };
    };
  return {
    switches,
    testKey: reach,
    withholdsKey: () => false,
    hulls: call(sampleHulls),
    locations: call(sampleLocations),
    prices: call(samplePrices),
    travel: call(sampleTravel),
    shopStock: call(sampleShop),
    wares: (terminal, options) => call((time) => sampleWares(terminal, time))(options),
  };
}
