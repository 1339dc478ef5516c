import { dayIn, formatDay } from '@crm/domain/calendar';
import { isOpen } from '@crm/domain/estimates/records';
import { joinFacts } from '@crm/domain/join-facts';
import { Contract } from './Contract';
import { Frame, Tabs } from './Frame';
import type { PortalTab } from './Frame';
import { Offer } from './Offer';
import type { OfferProps } from './Offer';
import type { OfferData } from './offer-data';

function subtitleOf({ number, revision, status, expiresAt, signing, company }: OfferData): string {
  if (signing) return `Contract ${number} · signed ${formatDay(dayIn(signing.signedAt, company.timezone))}`;
  const isLive = isOpen(status) || status === 'draft';
  const standing = isLive && expiresAt ? `valid through ${formatDay(expiresAt)}` : status;
  return joinFacts(`Estimate ${number}`, revision > 1 && `revision ${revision}`, standing);
}

function noticeOf({ status, expiresAt, company, isPreview }: OfferData): [string, string] | null {
  if (isPreview)
    return ['Preview', 'This is the page as your client gets it. Opening it is not counted as a view.'];
  if (status === 'withdrawn') return ['This estimate was withdrawn', `Ask ${company.name} for a new one.`];
  if (status === 'declined') {
    return ['You declined this estimate', `If you change your mind, ask ${company.name} to send it again.`];
  }
  if (status !== 'expired' || !expiresAt) return null;
  return [
    'This estimate has expired',
    `It was valid through ${formatDay(expiresAt)}. Ask ${company.name} to extend it.`,
  ];
}

/** Inside a script element, only "<" could end the data early. */
const asScriptData = (value: unknown) => JSON.stringify(value).replaceAll('<', '\\u003c');

function LiveOffer({ data }: { data: OfferData }) {
  const props: OfferProps = { data, canAnswer: data.isPreview || isOpen(data.status) };
  return (
    <>
      {props.canAnswer && (
        <noscript>
          <p class="banner amber">Turn on JavaScript to choose and sign. You can still open the PDF below.</p>
        </noscript>
      )}
      <div id="offer">
        <Offer {...props} />
      </div>
      <script
        id="offer-props"
        type="application/json"
        dangerouslySetInnerHTML={{ __html: asScriptData(props) }}
      />
    </>
  );
}

interface Props {
  data: OfferData;
  scriptUrl: string;
  jobTabs: PortalTab[];
  openTabId: unknown;
}

export function PortalPage({ data, scriptUrl, jobTabs, openTabId }: Props) {
  const { signing } = data;
  const notice = noticeOf(data);
  const contract = signing && {
    id: 'contract',
    label: 'Contract',
    content: <Contract data={data} signing={signing} />,
  };
  return (
    <Frame data={data} subtitle={subtitleOf(data)} scriptUrl={scriptUrl}>
      {notice && (
        <p class="banner amber words">
          <b>{notice[0]}</b> {notice[1]}
        </p>
      )}
      {contract ? <Tabs tabs={[...jobTabs, contract]} openId={openTabId} /> : <LiveOffer data={data} />}
    </Frame>
  );
}
