import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fuelStopsIn, planFlight } from '.';
import { createTravelModel } from '../travel';

/** One system of stations at the given points, each with a terminal that may sell fuel. */
function systemOf(points) {
  const at = (index) => ({ systemId: 'sun', orbitId: `orbit${index}`, name: `${index}` });
  const locations = points.flatMap((_, index) => [
    { ...at(index), id: `place${index}`, kind: 'station', site: 'space', parentId: 'sun' },
    { ...at(index), id: `pump${index}`, kind: 'terminal', parentId: `place${index}` },
  ]);
  const distances = points.flatMap((a, from) =>
    points.map((b, to) => ({
      fromOrbitId: `orbit${from}`,
      toOrbitId: `orbit${to}`,
      gm: 1 + Math.hypot(a.x - b.x, a.y - b.y),
    })),
  );
  const refuelTerminalIds = points.flatMap(({ fuel }, index) => (fuel ? [`pump${index}`] : []));
  return {
    travel: createTravelModel(locations, { distances, gateways: [], refuelTerminalIds }),
    fuelStops: fuelStopsIn((id) => locations.find((each) => each.id === id), refuelTerminalIds),
  };
}

const flight = (points, tankScu) => ({
  ...systemOf(points),
  drive: { tankScu, scuPerGm: 0.5 },
  fromId: 'place0',
  toId: 'place1',
});

test('a flight stops only where it has to, and only where fuel is sold', () => {
  const points = [0, 59, 29, 40].map((x) => ({ x, y: 0, fuel: x === 40 }));
  const ends = (plan) => plan.stages.map(({ steps }) => steps.at(-1).toId);
  expect(planFlight(flight(points, 30))).toMatchObject({ fits: true, gm: 60, fuelScu: 30 });
  expect(ends(planFlight(flight(points, 30)))).toEqual(['place1']);
  expect(ends(planFlight(flight(points, 29)))).toEqual(['place3', 'place1']);
  expect(planFlight(flight(points, 16))).toMatchObject({ fits: false, fuelScu: 30 });
});

test.each([
  [30.1, true],
  [33, true],
  [34, false],
])('30 SCU out of a tank of %d is cutting it fine: %s', (tankScu, low) => {
  const points = [0, 59].map((x) => ({ x, y: 0, fuel: false }));
  expect(planFlight(flight(points, tankScu))).toMatchObject({ fits: true, stages: [{ low }] });
});

test('the tank never runs dry, and a plan is found whenever one exists', () => {
  const point = fc.record({ x: fc.nat(100), y: fc.nat(100), fuel: fc.boolean() });
  const points = fc.array(point, { minLength: 2, maxLength: 14, size: 'max' });
  fc.assert(
    fc.property(points, fc.integer({ min: 5, max: 40 }), (places, tankScu) => {
      const asked = flight(places, tankScu);
      const reaches = (a, b) => asked.travel.between(`place${a}`, `place${b}`).gm / 2 <= tankScu;
      const filledAt = new Set([0]);
      for (const from of filledAt) {
        places.forEach(({ fuel }, to) => fuel && reaches(from, to) && filledAt.add(to));
      }

      const { fits, stages } = planFlight(asked);
      expect(fits).toBe([...filledAt].some((from) => reaches(from, 1)));
      const steps = stages.flatMap((stage) => stage.steps);
      expect(steps.every(({ leftScu }) => leftScu >= 0)).toBe(fits);
      expect(steps.map(({ fromId }) => fromId).slice(1)).toEqual(
        steps.map(({ toId }) => toId).slice(0, -1),
      );
      for (const { toId } of steps.slice(0, -1)) expect(places[toId.slice(5)].fuel).toBe(true);
    }),
    { seed: 7, numRuns: 300 },
  );
});
