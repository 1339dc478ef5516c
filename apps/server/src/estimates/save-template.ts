import { blankContent } from '@crm/domain/estimates/content';
import type { EstimateContent } from '@crm/domain/estimates/content';
import { mediaKeysOf } from '@crm/domain/estimates/photo-keys';
import type { Template } from '@crm/domain/estimates/records';
import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { onlyRow } from '../db/database';
import { invalid } from '../http/refusal';
import { templates } from './tables';

export async function saveTemplate(
  ctx: CompanyContext,
  id: string,
  input: { name?: string; content?: EstimateContent },
): Promise<Template> {
  const [before] = await ctx.tx.select().from(templates).where(eq(templates.id, id));
  const name = input.name ?? before?.name;
  if (name === undefined) throw invalid('Name the template', 'name');
  const content = input.content ?? before?.content ?? blankContent;
  const values = { name, content, mediaKeys: mediaKeysOf(content) };
  const saved = await ctx.tx
    .insert(templates)
    .values({ ...values, id })
    .onConflictDoUpdate({ target: [templates.companyId, templates.id], set: values })
    .returning();
  return onlyRow(saved);
}
