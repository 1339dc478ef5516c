// Shows any of the page's photos full size, with its marks, and steps through the rest.
import { render } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';

const SWIPE_PX = 50;
const arrowSteps: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

interface Props {
  links: HTMLAnchorElement[];
  first: number;
  onClose(): void;
}

function Viewer({ links, first, onClose }: Props) {
  const [index, setIndex] = useState(first);
  const dialog = useRef<HTMLDialogElement>(null);
  const touchStartRef = useRef<number>(null);
  useLayoutEffect(() => dialog.current?.showModal(), []);

  const link = links[index];
  const thumbnail = link?.querySelector('img');
  const marks = link?.querySelector('.marks')?.innerHTML;
  const step = (by: number) => setIndex((index + by + links.length) % links.length);
  const arrow = (by: number, label: string, sign: string) => (
    <button class="round" aria-label={label} hidden={links.length < 2} onClick={() => step(by)}>
      {sign}
    </button>
  );
  // Two fingers zoom, and a zoomed photo is panned rather than turned.
  const startTouch = ({ touches }: TouchEvent) => {
    const isSwipe = touches.length === 1 && (visualViewport?.scale ?? 1) <= 1;
    touchStartRef.current = isSwipe ? (touches[0]?.clientX ?? null) : null;
  };
  const endTouch = ({ changedTouches: [touch] }: TouchEvent) => {
    const moved = touch && touchStartRef.current !== null ? touchStartRef.current - touch.clientX : 0;
    if (Math.abs(moved) > SWIPE_PX) step(Math.sign(moved));
  };

  return (
    <dialog
      ref={dialog}
      class="viewer"
      aria-label="Photos"
      onClose={onClose}
      onKeyDown={({ key }) => step(arrowSteps[key] ?? 0)}
    >
      <div class="spread">
        <span>{`${index + 1} of ${links.length}`}</span>
        <button class="round" aria-label="Close" onClick={() => dialog.current?.close()}>
          ×
        </button>
      </div>
      <div key={index} class="picture" onTouchStart={startTouch} onTouchEnd={endTouch}>
        <img src={thumbnail?.src} alt="" />
        <img src={link?.href} alt={thumbnail?.alt} />
        {marks && <span class="marks" aria-hidden="true" dangerouslySetInnerHTML={{ __html: marks }} />}
      </div>
      <div class="spread">
        {arrow(-1, 'Previous photo', '‹')}
        <p aria-live="polite">{link?.parentElement?.querySelector('figcaption')?.textContent}</p>
        {arrow(1, 'Next photo', '›')}
      </div>
    </dialog>
  );
}

export function openPhotosInViewer(): void {
  const host = document.body.appendChild(document.createElement('div'));
  document.addEventListener('click', (event) => {
    const link = (event.target as Element).closest<HTMLAnchorElement>('a.photo');
    if (!link) return;
    event.preventDefault();
    const links = [...document.querySelectorAll<HTMLAnchorElement>('a.photo')];
    render(<Viewer links={links} first={links.indexOf(link)} onClose={() => render(null, host)} />, host);
  });
}
