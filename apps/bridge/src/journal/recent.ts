/** A map that forgets its oldest entries, so that a log of any length takes the same memory. */
export class Recent<Value> {
  private newer = new Map<string, Value>();
  private older = new Map<string, Value>();

  /** At least the last `capacity` entries are kept. */
  constructor(private readonly capacity: number) {}

  get(key: string): Value | undefined {
    return this.newer.get(key) ?? this.older.get(key);
  }

  set(key: string, value: Value): void {
    if (this.newer.size >= this.capacity) [this.older, this.newer] = [this.newer, new Map()];
    this.newer.set(key, value);
  }
}
