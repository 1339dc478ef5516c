/** The fields that an edit changes. Only these are sent, so a colleague's edit to another field survives. */
export function changedFields<Values extends object>(
  before: Partial<Record<keyof Values, unknown>>,
  after: Values,
) {
  const changes: Partial<Values> = {};
  for (const key in after) {
    if (JSON.stringify(after[key] ?? null) !== JSON.stringify(before[key] ?? null)) changes[key] = after[key];
  }
  return changes;
}
