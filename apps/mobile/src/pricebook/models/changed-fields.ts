/** The fields of `after` that differ from `before`, so that an edit overwrites nobody else's. */
export function changedFields<Fields extends object>(before: object, after: Fields): Partial<Fields> {
  const was = new Map(Object.entries(before));
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(was.get(name)),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
