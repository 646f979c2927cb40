/**
 * A mutable number that is set without allocating. Hermes boxes every fractional number that is
 * assigned to an object property, but not one that is assigned to a typed array.
 */
export class FloatCell {
  private readonly storage: Float64Array;

  constructor(initialValue: number = 0) {
    this.storage = Float64Array.of(initialValue);
  }

  get(): number {
    return this.storage[0]!;
  }

  set(value: number): void {
    this.storage[0] = value;
  }
}
