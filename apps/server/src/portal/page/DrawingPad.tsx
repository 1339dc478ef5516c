import type { Drawing } from '@crm/domain/estimates/records';
import { useEffect, useRef } from 'preact/hooks';
import SignaturePad from 'signature_pad';

interface Props {
  /** Shown in place of the pad when the typed name stands for the drawing. */
  adoptedName: string | null;
  onChange(drawing: Drawing | null): void;
}

function drawingOf(pad: SignaturePad, canvas: HTMLCanvasElement): Drawing {
  const strokes = pad.toData().map(({ points }) => points.map(({ x, y }): [number, number] => [x, y]));
  // The phone may have been turned since the first stroke, leaving it outside today's box.
  const width = strokes.flat().reduce((widest, [x]) => Math.max(widest, x), canvas.offsetWidth);
  return { width, height: canvas.offsetHeight, strokes };
}

export function DrawingPad({ adoptedName, onChange }: Props) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<SignaturePad>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = (padRef.current = new SignaturePad(canvas, { penColor: '#0f172a', minDistance: 2 }));
    pad.addEventListener('endStroke', () => onChange(drawingOf(pad, canvas)));
    const sizer = new ResizeObserver(() => {
      if (canvas.offsetWidth === 0) return;
      canvas.width = canvas.offsetWidth * devicePixelRatio;
      canvas.height = canvas.offsetHeight * devicePixelRatio;
      canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
      pad.redraw();
    });
    sizer.observe(canvas);
    return () => {
      sizer.disconnect();
      pad.off();
    };
  }, [onChange]);

  function clear() {
    padRef.current?.clear();
    onChange(null);
  }

  return (
    <div class="pad">
      <canvas ref={canvasRef} role="img" aria-label="Draw your signature here" />
      {adoptedName === null ? (
        <button type="button" onClick={clear}>
          Clear
        </button>
      ) : (
        <span class="adopted">{adoptedName}</span>
      )}
    </div>
  );
}
