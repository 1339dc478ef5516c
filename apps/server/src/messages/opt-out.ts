import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { inCompany, wrongLink } from '../context';
import type { CompanyContext } from '../context';
import { sendNotice } from '../http/notice-page';
import type { Services } from '../services';
import { notifications, optOuts } from './tables';

type Grant = [companyId: string, notificationId: string];

export const hasOptedOut = async (ctx: CompanyContext, address: string) =>
  (await ctx.tx.$count(optOuts, eq(optOuts.address, address))) > 0;

export const optOutUrl = ({ services, company }: CompanyContext, notificationId: string): string =>
  `${services.publicUrl()}/stop/${services.sealer.seal('opt-out', [company.id, notificationId] satisfies Grant)}`;

/** Mail scanners fetch links, so opening the page changes nothing; its button does. */
export function serveOptOut(app: FastifyInstance, services: Services): void {
  app.addContentTypeParser('application/x-www-form-urlencoded', (_request, _payload, done) => done(null));
  app.route<{ Params: { grant: string } }>({
    method: ['GET', 'POST'],
    url: '/stop/:grant',
    async handler(request, reply) {
      const grant = services.sealer.open<Grant>('opt-out', request.params.grant);
      if (!grant) throw wrongLink();
      const isConfirmed = request.method === 'POST';
      const name = await inCompany(
        services,
        grant[0],
        isConfirmed ? 'write' : 'read',
        async ({ tx, company }) => {
          const [message] = await tx.select().from(notifications).where(eq(notifications.id, grant[1]));
          if (!message) throw wrongLink();
          if (isConfirmed) await tx.insert(optOuts).values({ address: message.to }).onConflictDoNothing();
          return company.name;
        },
      );
      const text = `${name} will send you no more automatic reminders. Estimates, invoices and receipts still arrive.`;
      if (isConfirmed) return sendNotice(reply, { title: 'Reminders stopped', text });
      return sendNotice(reply, { title: 'Stop reminders?', text, action: 'Stop reminders' });
    },
  });
}
