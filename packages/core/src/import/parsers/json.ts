/** Returns the value at `path` inside untrusted JSON or a database row, or undefined. */
export function getValue(root: unknown, ...path: string[]): unknown {
  return path.reduce(
    (value, name) =>
      typeof value === "object" ? (value as Record<string, unknown> | null)?.[name] : undefined,
    root,
  );
}

/** Returns the string or number at `path` as text, or an empty string. */
export function getText(root: unknown, ...path: string[]): string {
  const value = getValue(root, ...path);
  return typeof value === "string" || typeof value === "number" ? String(value) : "";
}

/** Returns the array at `path`, or an empty one. */
export function getList(root: unknown, ...path: string[]): unknown[] {
  const value = getValue(root, ...path);
  return Array.isArray(value) ? value : [];
}

/** Groups `records` by the text of their `fieldName`, keeping their order. */
export function groupByField<Entry>(
  records: readonly Entry[],
  fieldName: string,
): Map<string, Entry[]> {
  const groups = new Map<string, Entry[]>();
  for (const record of records) {
    const key = getText(record, fieldName);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(record);
  }
  return groups;
}
