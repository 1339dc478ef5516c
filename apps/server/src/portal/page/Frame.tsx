// What every state of the portal shares: the head, the company's banner, the tabs and the foot.
import type { PortalData } from '@crm/contract/areas/portal';
import { joinFacts } from '@crm/domain/join-facts';
import type { ComponentChildren } from 'preact';
import { styles } from './styles';

export interface PortalTab {
  /** Its address is ?tab=<id>. */
  id: string;
  label: string;
  /** How many things in it wait for the client. */
  badge?: number;
  content: ComponentChildren;
}

export function Tabs({ tabs, openId }: { tabs: PortalTab[]; openId: unknown }) {
  const open = tabs.find(({ id }) => id === openId) ?? tabs[0];
  return (
    <>
      {tabs.length > 1 && (
        <nav class="tabs" aria-label="Your job">
          {tabs.map(({ id, label, badge }) => (
            <a key={id} href={`?tab=${id}`} aria-current={id === open?.id ? 'page' : undefined}>
              {label}
              {Boolean(badge) && <span class="badge"> {badge}</span>}
            </a>
          ))}
        </nav>
      )}
      <div class="tab">{open?.content}</div>
    </>
  );
}

function Foot({ company }: Pick<PortalData, 'company'>) {
  const { name, address, phone, email, licenceNumber, taxNumber } = company;
  if (!(address || phone || email || licenceNumber || taxNumber)) return null;
  return (
    <footer class="card spread">
      <div class="words">
        <b>{name}</b>
        {address && <span class="muted prose">{address}</span>}
        {licenceNumber && <span class="muted">Licence {licenceNumber}</span>}
        {taxNumber && <span class="muted">Tax number {taxNumber}</span>}
      </div>
      <div class="row">
        {phone && (
          <a class="button" href={`tel:${phone.replace(/(x|ext\.?)/i, ',').replace(/[^\d+,]/g, '')}`}>
            Call {phone}
          </a>
        )}
        {email && (
          <a class="button" href={`mailto:${encodeURIComponent(email).replace('%40', '@')}`}>
            Email us
          </a>
        )}
      </div>
    </footer>
  );
}

interface Props {
  data: PortalData;
  subtitle: string;
  scriptUrl: string;
  children: ComponentChildren;
}

export function Frame({ data, subtitle, scriptUrl, children }: Props) {
  const { company, client } = data;
  const title = data.title || 'Estimate';
  const logo = company.logoKey ? data.pictures[company.logoKey] : undefined;
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="robots" content="noindex" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="theme-color" content="#047857" media="(prefers-color-scheme: light)" />
        <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
        <title>{`${title} · ${company.name}`}</title>
        <link rel="icon" href={logo?.thumbnail ?? 'data:,'} />
        <style dangerouslySetInnerHTML={{ __html: styles }} />
        <script defer src={scriptUrl} />
      </head>
      <body>
        <header class="hero">
          <div>
            <p class="row company">
              {logo ? (
                <img src={logo.thumbnail} width={logo.width} height={logo.height} alt="" />
              ) : (
                <span class="initial" aria-hidden="true">
                  {[...company.name][0]}
                </span>
              )}
              {company.name}
            </p>
            <h1>{title}</h1>
            <p>{subtitle}</p>
            <p>For {joinFacts(client.name, client.address)}</p>
          </div>
        </header>
        <main>{children}</main>
        <Foot company={company} />
      </body>
    </html>
  );
}
