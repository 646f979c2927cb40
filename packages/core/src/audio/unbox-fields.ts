/**
 * Moves the numeric fields `names` of `target` into a Float64Array, behind accessors. Hermes
 * allocates a heap cell for every fractional number that is stored in an ordinary property.
 */
export function unboxFields(target: object, names: readonly string[]): void {
  const values = Float64Array.from(names, (name) => Reflect.get(target, name));
  names.forEach((name, index) => {
    if (Number.isNaN(values[index])) throw new TypeError(`target.${name} must be a number`);
    Object.defineProperty(target, name, {
      get: () => values[index],
      set: (value: number) => {
        values[index] = value;
      },
    });
  });
}
