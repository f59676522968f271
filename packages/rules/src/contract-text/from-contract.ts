import type { ContractWithStops } from '@companion/shared/contracts';
import type { ContractDraft } from '@companion/shared/scan';

const sure = <Value>(value: Value) => ({ value: value || null, doubt: null });

/** A saved contract's deliveries as a draft, to tell whether a haul in the log is that contract. */
export const draftFromContract = (contract: ContractWithStops): ContractDraft => ({
  title: sure(contract.title),
  payout: sure(contract.payout),
  maxBoxScu: contract.maxBoxScu,
  loads: contract.stops
    .filter(({ kind }) => kind === 'drop')
    .map((stop) => ({
      commodity: { ...sure(stop.commodityName), id: stop.commodityId },
      scu: sure(stop.boxes * stop.scuPerBox),
      drop: { ...sure(stop.locationName), id: stop.locationId, body: stop.bodyName },
      pickups: [],
    })),
  notices: [],
});
