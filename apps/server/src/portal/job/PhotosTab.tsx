import { dayIn, formatDay } from '@crm/domain/calendar';
import type { ClientJobPhoto } from '@crm/domain/jobs/client-view';
import { photoPhaseLabels, photoPhases } from '@crm/domain/photos/records';

function JobPhoto({ photo, timezone }: { photo: ClientJobPhoto; timezone: string }) {
  const caption = `${photoPhaseLabels[photo.phase]}, ${formatDay(dayIn(photo.takenAt, timezone))}`;
  return (
    <figure>
      <a class="photo" href={photo.url}>
        <span class="picture">
          <img loading="lazy" src={photo.thumbnailUrl} alt={caption} />
        </span>
      </a>
      <figcaption>{caption}</figcaption>
    </figure>
  );
}

export function PhotosTab({ photos, timezone }: { photos: ClientJobPhoto[]; timezone: string }) {
  return (
    <div class="stack job">
      {photoPhases.map((phase) => {
        const ofPhase = photos.filter((photo) => photo.phase === phase);
        return (
          ofPhase.length > 0 && (
            <section key={phase} class="card">
              <h2>{photoPhaseLabels[phase]}</h2>
              <div class="gallery">
                {ofPhase.map((photo) => (
                  <JobPhoto key={photo.id} photo={photo} timezone={timezone} />
                ))}
              </div>
            </section>
          )
        );
      })}
    </div>
  );
}
