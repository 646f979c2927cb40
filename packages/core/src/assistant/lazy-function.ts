/** Returns a function that acts as the result of `createFunction`, which runs on its first call. */
export function createLazyFunction<Args extends unknown[], Result>(
  createFunction: () => (...args: Args) => Result,
): (...args: Args) => Result {
  let createdFunction: ((...args: Args) => Result) | undefined;
  return (...args) => {
    createdFunction ??= createFunction();
    return createdFunction(...args);
  };
}
