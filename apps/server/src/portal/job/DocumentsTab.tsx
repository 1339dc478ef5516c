import { dayIn, formatDay } from '@crm/domain/calendar';
import { PDF_MIME } from '@crm/domain/documents/records';
import type { ClientJobDocument } from '@crm/domain/jobs/client-view';

export function DocumentsTab({ documents, timezone }: { documents: ClientJobDocument[]; timezone: string }) {
  return (
    <div class="stack job">
      <section class="card">
        <h2>Documents</h2>
        <ul class="documents">
          {documents.map(({ id, name, mime, createdAt, url }) => (
            <li key={id}>
              <a href={url}>
                <strong>{name}</strong>
                <span class="muted">
                  {mime === PDF_MIME ? 'PDF' : 'Picture'} · {formatDay(dayIn(createdAt, timezone))}
                </span>
              </a>
            </li>
          ))}
        </ul>
      </section>
    </div>
  );
}
