export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the top left corner. */
export interface Rect extends Point {
  width: number;
  height: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const around = (centre: Point, radius: number, turns: number): Point => ({
  x: centre.x + radius * Math.cos(2 * Math.PI * turns),
  y: centre.y + radius * Math.sin(2 * Math.PI * turns),
});

/** The point `length` away from `from` in the direction of `to`, or to its right if they are one. */
export function towards(from: Point, to: Point, length: number): Point {
  const apart = distance(from, to);
  if (apart === 0) return { x: from.x + length, y: from.y };
  const share = length / apart;
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export const squareAround = ({ x, y }: Point, radius: number): Rect => ({
  x: x - radius,
  y: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

export const overlap = (a: Rect, b: Rect): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

export const contains = (outer: Rect, inner: Rect): boolean =>
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;
