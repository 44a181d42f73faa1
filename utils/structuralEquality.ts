/** For plain records as SQLite returns them. The order of keys counts, and a `Map` or `Set` is not compared. */
export function hasEqualJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Keeps the identity of a value that was read again without a change, so that React can skip its render. */
export function reuseIfEqual<Value>(previous: Value | undefined, current: Value): Value {
  return previous !== undefined && hasEqualJson(previous, current) ? previous : current;
}
