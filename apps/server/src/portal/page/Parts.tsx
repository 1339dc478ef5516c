import type { ComponentChildren } from 'preact';
import type { OfferData } from './offer-data';
import { Gallery } from './Photos';

export function Part({ title, children }: { title: string; children: ComponentChildren }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SitePhotos({ data }: { data: OfferData }) {
  if (data.photos.length === 0) return null;
  return (
    <Part title="Photos">
      <Gallery photos={data.photos} pictures={data.pictures} subject="the site" />
    </Part>
  );
}

export function Terms({ data }: { data: OfferData }) {
  if (!data.terms) return null;
  return (
    <Part title="Terms">
      <p class="card prose muted">{data.terms}</p>
    </Part>
  );
}
