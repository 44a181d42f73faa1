import { createHash } from 'node:crypto';

/** A reproducible sequence: the nth value is the hash of the seed and n. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** From 0 to 1, excluding 1. */
  drawFraction(): number {
    return this.drawBytes().readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Includes both bounds. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawUuid(): string {
    return this.drawBytes()
      .toString('hex')
      .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items is empty');
    return item;
  }

  pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
    const entries = Object.entries(weights) as [Key, number][];
    return this.pickItem(entries.flatMap(([key, weight]) => Array<Key>(weight).fill(key)));
  }

  private drawBytes(): Buffer {
    return createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
  }
}
