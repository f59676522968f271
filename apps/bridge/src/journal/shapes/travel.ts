import type { Draft } from '../game';
import { destinationOf, placeOf } from '../names/places';
import { shipCoded, shipShown, withArticle, type ShipName } from '../names/ships';
import { field, type Entry, type Shape } from './shape';

const NAVIGATING_SHIP = String.raw`\| (\w{1,100})\[(\d+)\]\|`;
/** The route is logged again whenever it is planned afresh. */
const SAME_ROUTE_MS = 10 * 60_000;

/** Borders are crossed back and forth, and the game repeats itself: only a change is an event. */
const zone = (notice: RegExp, topic: string, text: string): Shape => ({
  notice,
  read: ({ game, ts }) => game.isNews(topic, text, ts) && { kind: 'zone', text },
});

function boarded({ game }: Entry, ship: ShipName, text: string): Draft {
  if (game.inArena) return { kind: 'ship', text };
  game.ship = ship.full;
  return { kind: 'ship', text, data: { hull: ship.hull } };
}

export const TRAVEL_SHAPES: Shape[] = [
  {
    tag: 'RequestLocationInventory',
    pattern: / requested inventory for Location\[(?!INVALID)([\w-]{1,200})\]/,
    read(entry, code) {
      const { game, ts } = entry;
      if (!game.claim(field(entry, 'Player'))) return false;
      game.kiosk.shopId = null;
      if (!game.isNews('place', code, ts) && game.landed) return false;
      game.place = placeOf(code);
      game.landed = true;
      return { kind: 'location', text: `At ${game.place.name}`, data: game.place };
    },
  },
  {
    tag: 'Player Selected Quantum Target - Local',
    pattern: new RegExp(`${NAVIGATING_SHIP}[^|]*\\|Player has selected point (.{1,200}?) as their`),
    read({ game, ts }, shipCode, shipId, point) {
      const isNews = game.isNews('route', point, ts, SAME_ROUTE_MS) || !game.route;
      const destination = destinationOf(point);
      game.route = { shipId, destination };
      game.ownShipIds.set(shipId, true);
      game.ship = shipCoded(shipCode)?.full ?? game.ship;
      const text = destination
        ? `Set a quantum route to ${destination.name}`
        : 'Set a quantum route';
      return isNews && { kind: 'travel', text, data: { step: 'target', place: destination } };
    },
  },
  {
    tag: 'Quantum Drive Arrived - Arrived at Final Destination',
    pattern: new RegExp(NAVIGATING_SHIP),
    read({ game }, _shipCode, shipId) {
      // Every ship in range logs its arrival.
      if (game.route?.shipId !== shipId) return false;
      const { destination } = game.route;
      game.route = null;
      game.place = destination;
      game.landed = false;
      const text = `Came out of quantum travel${destination ? ` at ${destination.name}` : ''}`;
      return { kind: 'travel', text, data: { step: 'arrival', place: destination } };
    },
  },
  {
    notice: /^Hangar Request Completed/,
    read: () => ({ kind: 'travel', text: 'A hangar is ready' }),
  },
  { notice: /^Low Fuel/, read: () => ({ kind: 'travel', text: 'Low on fuel' }) },

  {
    notice: /^You have (joined|left)(?: the)? channel '([^\n]{1,120}?) : ?([^'\s]*)'/,
    read(entry, move, name, owner) {
      const { game, ts } = entry;
      const own = game.mayBeMe(owner);
      const ship =
        shipCoded(name.replace('@vehicle_Name', '')) ?? shipShown(game.withoutHandles(name));
      const whose = own ? `your ${ship.full}` : `another player's ${ship.full}`;
      const text = `${move === 'joined' ? 'Boarded' : 'Left'} ${whose}`;
      if (!game.isNews('ship', text, ts, 5_000)) return false;
      if (move === 'joined') game.isNews('hull', ship.full, ts);
      return own && move === 'joined' ? boarded(entry, ship, text) : { kind: 'ship', text };
    },
  },
  {
    tag: 'Vehicle Control Flow',
    pattern: /node \[[1-9]\d*\] (requesting|releasing) control token for '(\w{1,100})' \[(\d+)\]/,
    read(entry, move, code, shipId) {
      const ship = shipCoded(code);
      if (!ship) return false;
      entry.game.ownShipIds.set(shipId, true);
      // The pilot sits down and stands up all evening, so only a change of ship is an event.
      if (!entry.game.isNews('hull', ship.full, entry.ts)) return false;
      const seat = `the pilot's seat of ${withArticle(ship.full)}`;
      return move === 'requesting'
        ? boarded(entry, ship, `Took ${seat}`)
        : { kind: 'ship', text: `Left ${seat}` };
    },
  },

  {
    notice: /^Entered (.{1,60}) Jurisdiction/,
    read({ game, ts }, owner) {
      const text = `Entered ${game.withoutHandles(owner)} jurisdiction`;
      return game.isNews('jurisdiction', text, ts) && { kind: 'zone', text };
    },
  },
  zone(/^Entered Monitored Space/, 'monitoring', 'Entered monitored space'),
  zone(/^Exited Monitored Space/, 'monitoring', 'Left monitored space'),
  zone(/^Monitored Space Down/, 'monitoring', 'The comm array is down'),
  zone(/^Monitored Space Restored/, 'monitoring', 'The comm array is back'),
  zone(/^Entering Armistice Zone/, 'armistice', 'Entered an armistice zone'),
  zone(/^(?:Leaving|Exiting) Armistice Zone/, 'armistice', 'Left the armistice zone'),
  zone(/^Entering Private Property/, 'property', 'Entered private property'),
  zone(/^Leaving Private Property/, 'property', 'Left private property'),
  zone(/^Restricted Area/, 'restriction', 'Entered a restricted area'),
  zone(/^Leaving Restricted Area/, 'restriction', 'Left the restricted area'),
];
