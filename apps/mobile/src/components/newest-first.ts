export const newestFirst = <Item extends { createdAt: string }>(items: readonly Item[]): Item[] =>
  [...items].sort((a, b) => (a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0));
