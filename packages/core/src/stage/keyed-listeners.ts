export interface KeyedListeners<Key, Value> {
  /** Returns a function that unsubscribes. */
  readonly subscribe: (key: Key, listener: (value: Value) => void) => () => void;
  readonly notify: (key: Key, value: Value) => void;
  readonly hasListeners: (key: Key) => boolean;
  readonly listKeys: () => Key[];
}

export function createKeyedListeners<Key, Value = void>(): KeyedListeners<Key, Value> {
  const listenersByKey = new Map<Key, readonly ((value: Value) => void)[]>();
  return {
    subscribe: (key, listener) => {
      // The wrapper gives each subscription its own identity when one function subscribes twice.
      const subscription = (value: Value): void => listener(value);
      listenersByKey.set(key, [...(listenersByKey.get(key) ?? []), subscription]);
      return () => {
        const remaining = listenersByKey.get(key)?.filter((other) => other !== subscription) ?? [];
        if (remaining.length > 0) listenersByKey.set(key, remaining);
        else listenersByKey.delete(key);
      };
    },
    notify: (key, value) => listenersByKey.get(key)?.forEach((listener) => listener(value)),
    hasListeners: (key) => listenersByKey.has(key),
    listKeys: () => [...listenersByKey.keys()],
  };
}
