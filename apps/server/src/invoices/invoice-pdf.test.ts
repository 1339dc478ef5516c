import { addLead, addPhoto, aLine, anOption } from '@crm/testkit/builders';
import { pdfPages } from '@crm/testkit/estimates';
import { addSignedJob, aMilestone } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

const download = async (url: string) =>
  (await pdfPages(Buffer.from(await (await fetch(url)).arrayBuffer()))).join(' ');

it('draws the lines, taxes, payments and instructions, for staff and for the client, and goes with the email', async () => {
  const { api } = await server.newCompany({ currency: 'CAD' });
  await api.updateCompany({
    body: { paymentInstructions: 'Cheques to 4 Mill Lane', logoKey: await addPhoto(api) },
  });
  const job = await addSignedJob(api, {
    leadId: (await addLead(api, { name: 'Łucja Nguyễn' })).id,
    taxes: [
      { name: 'GST', ratePercent: '5' },
      { name: 'QST', ratePercent: '9.975' },
    ],
    options: [anOption({ lines: [aLine({ unitPrice: '140.00' })] })],
    paymentSchedule: [aMilestone('All of it', '100', 'on_sign')],
  });
  await server.deliver();
  const invoice = await job.invoice();
  await api.recordPayment({ params: invoice, body: { amount: '60', method: 'check', note: 'Slow payer' } });

  const text = await download((await api.getInvoicePdfUrl({ params: invoice })).url);
  for (const words of [
    'Invoice 1001',
    'Łucja Nguyễn',
    '$13.97',
    'Total (CAD) $160.97',
    'Balance due $100.97',
    'Mill Lane',
  ])
    expect(text).toContain(words);
  expect(text + JSON.stringify(await server.visitor.getPortal({ params: job }))).not.toContain('Slow payer');
  expect(await download(`${server.url}/api/portal/${job.token}/invoices/${invoice.id}/pdf`)).toBe(text);
  const email = server.mailbox.emails.find(({ subject }) => subject.startsWith('Invoice 1001'));
  expect(email?.attachments).toMatchObject([{ filename: 'Invoice 1001.pdf' }]);

  const other = await addSignedJob(api);
  expect((await fetch(`${server.url}/api/portal/${other.token}/invoices/${invoice.id}/pdf`)).status).toBe(
    404,
  );
});
