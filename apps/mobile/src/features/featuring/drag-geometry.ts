/** The place that a row takes when dragged by `distance`: it passes a neighbour halfway across it. */
export function placeAfterDrag(heights: readonly number[], from: number, distance: number): number {
  const step = Math.sign(distance);
  let place = from;
  let left = Math.abs(distance);
  for (let next = heights[place + step]; next && left > next / 2; next = heights[place + step]) {
    left -= next;
    place += step;
  }
  return place;
}

/** Which way the row at `index` steps aside: -1 up, 1 down, or 0. */
export function stepAside(index: number, from: number, to: number): number {
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}
