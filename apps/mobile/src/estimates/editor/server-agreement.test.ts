import { contentOf, estimateContent } from '@crm/domain/estimates/content';
import { sameContent } from '@crm/domain/estimates/editing/same-content';
import { editingSession } from '@crm/domain/fixtures/random-edits';
import { addEstimate } from '@crm/testkit/builders';
import { serverForSuite } from '@crm/testkit/vitest';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pricingOf } from './option-pricing';

const server = serverForSuite();

test('the server takes any edited draft as it is, and its totals are the editor’s', async () => {
  const { api } = await server.newCompany();
  await fc.assert(
    fc.asyncProperty(editingSession, async ({ present }) => {
      const saved = await addEstimate(api, contentOf(present));
      expect(sameContent(saved, estimateContent.parse(present))).toBe(true);
      present.options.forEach((option, index) => {
        const { subtotal, discount, tax, total } = pricingOf(option, present.taxes);
        expect(saved.options[index]?.totals).toEqual({ subtotal, discount, tax, total });
      });
    }),
    { seed: 11, numRuns: 40 },
  );
});
