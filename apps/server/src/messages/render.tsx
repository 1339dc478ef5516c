import type { Channel } from '@crm/domain/estimates/records';
import { render } from 'preact-render-to-string';
import type { OutgoingMessage } from '../ports/messenger';
import type { MessageContent } from './content';

interface Sender {
  name: string;
  email: string | null;
}

function Email({
  sender,
  content,
  optOutUrl,
}: {
  sender: Sender;
  content: MessageContent;
  optOutUrl?: string;
}) {
  const { subject, paragraphs, facts, action } = content;
  return (
    <html lang="en">
      <body style="margin:0;padding:16px;background:#f8fafc;color:#0f172a;font:16px/1.5 system-ui,sans-serif">
        <div style="max-width:560px;margin:0 auto;background:#ffffff;border:1px solid #e2e8f0;border-radius:16px;overflow:hidden">
          <div style="padding:16px 24px;background:#047857;color:#ffffff;font-weight:700">{sender.name}</div>
          <div style="padding:24px">
            <h1 style="margin:0 0 16px;font-size:20px">{subject}</h1>
            {paragraphs.map((paragraph, index) => (
              <p key={index} style="margin:0 0 16px;white-space:pre-line">
                {paragraph}
              </p>
            ))}
            {facts && (
              <table style="width:100%;margin:0 0 20px;border-collapse:collapse">
                {facts.map(([label, value]) => (
                  <tr key={label} style="border-top:1px solid #e2e8f0">
                    <td style="padding:8px 0;color:#475569">{label}</td>
                    <td style="padding:8px 0;text-align:right;font-weight:700">{value}</td>
                  </tr>
                ))}
              </table>
            )}
            {action && (
              <a
                href={action.url}
                style="display:inline-block;padding:14px 24px;border-radius:12px;background:#047857;color:#ffffff;font-weight:700;text-decoration:none"
              >
                {action.label}
              </a>
            )}
          </div>
        </div>
        {optOutUrl && (
          <p style="text-align:center;font-size:13px">
            <a href={optOutUrl} style="color:#475569">
              Stop these reminders
            </a>
          </p>
        )}
      </body>
    </html>
  );
}

export function renderMessage(
  channel: Channel,
  sender: Sender,
  content: MessageContent,
  optOutUrl?: string,
): OutgoingMessage {
  const { subject, paragraphs, facts = [], action, short } = content;
  const envelope = { senderName: sender.name, replyTo: sender.email, subject, optOutUrl };
  const factLines = facts.map(([label, value]) => `${label}: ${value}`).join('\n');
  const optOut = optOutUrl && `Stop these reminders: ${optOutUrl}`;

  if (channel === 'sms') {
    const wording = short ?? [...paragraphs, factLines].filter(Boolean).join('\n');
    return {
      ...envelope,
      text: [`${sender.name}: ${wording}`, action?.url, optOut].filter(Boolean).join('\n'),
    };
  }
  const parts = [...paragraphs, factLines, action && `${action.label}: ${action.url}`, sender.name, optOut];
  const html = `<!doctype html>${render(<Email sender={sender} content={content} optOutUrl={optOutUrl} />)}`;
  return { ...envelope, html, text: parts.filter(Boolean).join('\n\n') };
}
