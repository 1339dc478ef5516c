import type { PortalPicture } from '@crm/contract/areas/portal';
import type { ClientLine, ClientPhoto } from '@crm/domain/estimates/client-view';
import { marksSvg } from '@crm/domain/estimates/marks';
import type { OfferData } from './offer-data';

interface PictureProps {
  photo: ClientPhoto;
  picture: PortalPicture;
  alt: string;
  /** How wide it is drawn, for the browser to choose a file. Without it, the thumbnail serves. */
  sizes?: string;
  isEager?: boolean;
}

function Picture({ photo, picture, alt, sizes, isEager }: PictureProps) {
  const marks = marksSvg(photo.marks, picture.width / picture.height);
  return (
    // A crop could cut a mark off, so a marked photo is shown whole.
    <span class={marks ? 'picture whole' : 'picture'}>
      <img
        loading={isEager ? 'eager' : 'lazy'}
        fetchpriority={isEager ? 'high' : 'low'}
        sizes={sizes}
        srcset={sizes && `${picture.thumbnail} 420w, ${picture.medium} 900w`}
        src={picture.thumbnail}
        alt={alt}
      />
      {marks && <span class="marks" aria-hidden="true" dangerouslySetInnerHTML={{ __html: marks }} />}
    </span>
  );
}

interface GalleryProps {
  photos: readonly ClientPhoto[];
  pictures: Record<string, PortalPicture>;
  /** What the photos show, for those without a caption. */
  subject?: string;
  isSmall?: boolean;
}

/** Each photo links to its full size; the script opens it in the viewer instead. */
export function Gallery({ photos, pictures, subject, isSmall }: GalleryProps) {
  if (photos.length === 0) return null;
  return (
    <div class={isSmall ? 'gallery small' : 'gallery'}>
      {photos.map((photo, index) => {
        const picture = pictures[photo.key];
        const alt = photo.caption ?? `Photo ${index + 1}${subject ? ` of ${subject}` : ''}`;
        return (
          picture && (
            <figure key={photo.key}>
              <a class="photo" href={picture.full}>
                <Picture photo={photo} picture={picture} alt={alt} />
              </a>
              {photo.caption && <figcaption>{photo.caption}</figcaption>}
            </figure>
          )
        );
      })}
    </div>
  );
}

interface TileProps extends Pick<PictureProps, 'sizes' | 'isEager'> {
  data: OfferData;
  line: ClientLine | undefined;
  photo?: ClientPhoto;
  /** In place of the line's own. */
  tint?: string;
}

/** A photo, or else the line's tinted icon as the pricebook draws it. */
export function Tile({ data, line, photo, tint, ...loading }: TileProps) {
  const picture = photo && data.pictures[photo.key];
  if (picture) {
    return (
      <span class="tile">
        <Picture photo={{ ...photo, marks: [] }} picture={picture} alt="" {...loading} />
      </span>
    );
  }
  return (
    <span class={`tile tint-${tint ?? (line && data.tints[line.id]) ?? 'green'}`}>
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <path d={line && data.glyphs[line.icon]} />
      </svg>
    </span>
  );
}
