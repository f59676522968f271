import { around, distance, towards, type Point, type Rect } from './geometry';

const ROUNDS = 40;

/**
 * Moves discs apart until none covers another, keeping them inside `room`. A planet's moons and
 * stations are all one point at a system's scale, so those that coincide first fan out round it.
 */
export function spread(points: readonly Point[], radius: number, room: Rect): Point[] {
  const apart = radius * 3;
  const within = (value: number, length: number) =>
    Math.max(radius + 2, Math.min(value, length - radius - 2));
  const moved = points.map((point, at) => {
    const fan = points.flatMap((other, index) => (distance(point, other) === 0 ? index : []));
    return fan.length > 1 ? around(point, apart * 0.7, 0.6 + fan.indexOf(at) / fan.length) : point;
  });
  for (let round = 0; round < ROUNDS; round++) {
    moved.forEach((start, at) => {
      let point = start;
      moved.forEach((other, index) => {
        const gap = distance(point, other);
        if (index !== at && gap < apart) point = towards(other, point, (gap + apart) / 2);
      });
      moved[at] = { x: within(point.x, room.width), y: within(point.y, room.height) };
    });
  }
  return moved;
}
