// An accounting package for tests. Its books are a JSON file beside it, which a test edits as a bookkeeper would.
import { readFileSync, writeFileSync } from 'node:fs';

const file = new URL('books.json', import.meta.url);

function open(companyId, entity) {
  const books = JSON.parse(readFileSync(file, 'utf8'));
  const company = (books[companyId] ??= {});
  if (company.isDown) throw new Error('No route to the package, with the key s3cret');
  return { books, kept: (company[entity] ??= []) };
}

export default {
  name: 'Sample Books',
  async push(entity, { companyId, records }) {
    const { books, kept } = open(companyId, entity);
    const receipts = records.map((record) => {
      if (record.name?.includes(':')) return { id: record.id, error: 'A name cannot hold a colon.' };
      const earlier = kept.find(
        ({ id, accountingId }) => id === record.id || accountingId === record.accountingId,
      );
      const accountingId = earlier?.accountingId ?? `${entity}-${kept.length + 1}`;
      if (earlier) Object.assign(earlier, record, { accountingId });
      else kept.push({ ...record, accountingId });
      return { id: record.id, accountingId };
    });
    writeFileSync(file, JSON.stringify(books));
    return receipts;
  },
  // Like most packages, it answers with its own ids alone.
  pull: async (entity, { companyId }) => ({
    records: open(companyId, entity).kept.map((record) => ({ ...record, id: undefined })),
  }),
};
