// Pointer events do this in a browser, which keeps the phones' gesture libraries out of the web build.
import type { Offset } from '@crm/domain/visits/board';
import { useEffect, useEffectEvent, useRef } from 'react';
import { HOLD_MS, type DraggableProps } from './draggable-props';

export { View as DragArea } from 'react-native';

/** A pointer that stays within this many points is still a press. */
const SLOP = 6;

type Report = Pick<DraggableProps, 'onDrag' | 'onDrop'>;

/** Follows one press until it ends or `unmounted` aborts. */
function track(element: HTMLElement, down: PointerEvent, report: Report, unmounted: AbortSignal) {
  const press = new AbortController();
  const { signal } = press;
  const isFinger = down.pointerType === 'touch';
  let isHeld = false;

  // Measured within the parent, so that scrolling in the middle of a drag counts.
  function pointOf({ clientX, clientY }: PointerEvent): Offset {
    const { left = 0, top = 0 } = element.parentElement?.getBoundingClientRect() ?? {};
    return { x: clientX - left, y: clientY - top };
  }
  const origin = pointOf(down);
  function offsetOf(event: PointerEvent): Offset {
    const { x, y } = pointOf(event);
    return { x: x - origin.x, y: y - origin.y };
  }

  function carry(offset: Offset) {
    isHeld = true;
    element.style.zIndex = '1';
    element.style.transform = `translate(${offset.x}px, ${offset.y}px)`;
    report.onDrag(offset);
  }
  const hold = isFinger ? setTimeout(() => carry({ x: 0, y: 0 }), HOLD_MS) : undefined;

  function end() {
    clearTimeout(hold);
    press.abort();
    if (!isHeld) return;
    element.style.zIndex = '';
    element.style.transform = '';
    report.onDrag(null);
  }

  function move(event: PointerEvent) {
    const offset = offsetOf(event);
    if (!isHeld && Math.hypot(offset.x, offset.y) <= SLOP) return;
    if (isHeld || !isFinger) carry(offset);
    else end();
  }

  function release(event: PointerEvent) {
    if (isHeld) {
      // The click that follows a drop must not open the visit.
      const swallow = (click: Event) => click.stopPropagation();
      element.addEventListener('click', swallow, true);
      setTimeout(() => element.removeEventListener('click', swallow, true));
      report.onDrop(offsetOf(event));
    }
    end();
  }

  window.addEventListener('pointermove', move, { signal });
  window.addEventListener('pointerup', release, { signal });
  window.addEventListener('pointercancel', end, { signal });
  unmounted.addEventListener('abort', end, { signal });
}

export function Draggable({ box, enabled, testID, children, ...handlers }: DraggableProps) {
  const ref = useRef<HTMLDivElement>(null);
  const onDrag = useEffectEvent(handlers.onDrag);
  const onDrop = useEffectEvent(handlers.onDrop);

  useEffect(() => {
    const element = ref.current;
    if (!element || !enabled) return;
    const mounted = new AbortController();
    const { signal } = mounted;
    const begin = (down: PointerEvent) => {
      if (down.isPrimary && down.button === 0) track(element, down, { onDrag, onDrop }, signal);
    };
    // While a visit is carried, the finger neither scrolls nor opens a menu. Safari honours this only from a
    // listener that was there before the touch began.
    const stayPut = (event: Event) => {
      if (element.style.transform) event.preventDefault();
    };
    element.addEventListener('pointerdown', begin, { signal });
    for (const type of ['touchmove', 'contextmenu'])
      element.addEventListener(type, stayPut, { signal, passive: false });
    return () => mounted.abort();
  }, [enabled]);

  return (
    <div
      ref={ref}
      data-testid={testID}
      style={{ ...box, position: 'absolute', display: 'flex', userSelect: 'none', WebkitUserSelect: 'none' }}
    >
      {children}
    </div>
  );
}
