import type { JobView } from '@crm/domain/jobs/client-view';
import { limits } from '@crm/domain/limits';

const STARS = [1, 2, 3, 4, 5];

export function RatingCard({ rating, company }: { rating: JobView['rating']; company: string }) {
  if (rating) {
    return (
      <section class="card stack">
        <h2>Thank you for your rating</h2>
        <p>
          You gave {rating.stars} of 5 stars. It goes to {company} alone.
        </p>
        {rating.reviewUrl && (
          <a class="button primary" href={rating.reviewUrl} target="_blank" rel="noreferrer">
            Leave a public review
          </a>
        )}
      </section>
    );
  }
  return (
    <form class="card stack rate" method="post">
      <fieldset class="stars">
        <legend>
          <h2>How did we do?</h2>
        </legend>
        {STARS.map((stars) => (
          <label key={stars}>
            <input type="radio" name="stars" value={stars} aria-label={`${stars} of 5 stars`} required />
            <span aria-hidden="true" />
          </label>
        ))}
      </fieldset>
      <label class="field">
        <span>Comment (optional)</span>
        <textarea name="comment" rows={3} maxLength={limits.textLength} />
      </label>
      <p class="problem" role="alert" />
      <button class="button primary wide">Send rating</button>
    </form>
  );
}
