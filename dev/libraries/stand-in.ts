/** Some of the members of `Api`, each with its declared type. An enum member is given by its value. */
type Members<Api> = {
  [Name in keyof Api]?: Api[Name] extends string ? `${Api[Name]}` : Api[Name];
};

/** Returns `members` as an `Api`, so that tsc rejects a name or signature that `Api` does not declare. */
export function createStandIn<Api>(members: NoInfer<Members<Api>>): Api {
  return members as Api;
}

/** Returns a class whose instances come from `createInstance`. */
export function createStandInClass<Class extends new (...args: never[]) => object>(
  createInstance: () => InstanceType<Class>,
): Class {
  return function StandIn() {
    return createInstance();
  } as unknown as Class;
}

interface Emitter {
  addListener(name: PropertyKey, listener: (event: never) => void): { remove(): void };
  emit(name: PropertyKey, ...event: unknown[]): void;
  listenerCount(name: PropertyKey): number;
  removeAllListeners(): void;
}

/** Returns the event methods of an Expo module or shared object. */
export function createEmitter(): Emitter {
  const entries = new Set<{ name: PropertyKey; listener: (event: never) => void }>();
  const listEntries = (name: PropertyKey): { listener: (event: never) => void }[] =>
    [...entries].filter((entry) => entry.name === name);
  return {
    addListener(name, listener) {
      const entry = { name, listener };
      entries.add(entry);
      return { remove: () => void entries.delete(entry) };
    },
    emit: (name, event) => listEntries(name).forEach(({ listener }) => listener(event as never)),
    listenerCount: (name) => listEntries(name).length,
    removeAllListeners: () => entries.clear(),
  };
}
