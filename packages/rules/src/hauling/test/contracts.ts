import { contractFormSchema } from '@companion/shared/contracts';
import { formFromDraft, stopsFromEntry } from '../form';

export const read = (value, doubt = null) => ({ value, doubt, id: null, body: null });

export const draftLoad = (scu, pickups, drop, commodity = 'Waste') => ({
  commodity: read(commodity),
  scu: read(scu),
  drop: read(drop),
  pickups: pickups.map((name) => read(name)),
});

export const draft = (loads, payout = 50_250) => ({
  title: read('Small Cargo Haul'),
  payout: read(payout),
  maxBoxScu: null,
  loads,
  notices: [],
});

export const entryOf = (loads, payout) =>
  contractFormSchema.parse(formFromDraft(draft(loads, payout)));

export function saved(id, loads, more = {}) {
  const entry = entryOf(loads, more.payout);
  let count = 0;
  const stops = stopsFromEntry(entry, id, [], () => `${id}${count++}`);
  const { title, payout } = entry;
  return {
    id,
    title,
    payout,
    maxBoxScu: null,
    mission: null,
    status: 'accepted',
    source: 'photo',
    createdAt: 0,
    stops,
    ...more,
  };
}
