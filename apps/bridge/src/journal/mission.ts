import { MAX_DELIVERIES, type LoggedDelivery, type LoggedHaul } from '@companion/shared/journal';
import type { ContractCodes } from './names/contracts';
import { digestOf } from './names/words';

/** What a log has said of one contract. */
export class Mission {
  /** Stands for the mission's id outside the bridge. */
  readonly key: string;
  title: string | null = null;
  codes: ContractCodes | null = null;
  /** The handle of the player whom a bounty or beacon is about. */
  target: string | null = null;
  stage: 'unannounced' | 'open' | 'ended' = 'unannounced';

  /** By leg, which is what `pickup_LEG` and `dropoff_LEG` share. Null until a Deliver line comes. */
  private readonly drops = new Map<string, LoggedDelivery | null>();
  private readonly pickups = new Set<string>();

  constructor(id: string) {
    this.key = digestOf(id.toLowerCase());
  }

  /** Undefined for a contract that carries no cargo. */
  get haul(): LoggedHaul | undefined {
    if (!this.codes?.isHaul && ![...this.drops.values()].some(Boolean)) return undefined;
    const deliveries = [...this.drops.keys()].sort().map((leg) => this.deliveryOn(leg));
    return { pickups: this.pickups.size, deliveries };
  }

  deliveryOn(leg: string): LoggedDelivery {
    const commodity = this.codes?.commodity ?? null;
    const told = this.drops.get(leg);
    return told
      ? { ...told, commodity: told.commodity ?? commodity }
      : { commodity, destination: null, amount: null, unit: 'scu' };
  }

  addPickup(leg: string): void {
    if (this.pickups.size < MAX_DELIVERIES) this.pickups.add(leg);
  }

  addDrop(leg: string, delivery = this.drops.get(leg) ?? null): void {
    if (this.drops.has(leg) || this.drops.size < MAX_DELIVERIES) this.drops.set(leg, delivery);
  }
}
