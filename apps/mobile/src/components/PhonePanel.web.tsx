// The sheet's animation and gesture libraries are a quarter of the app, and no first screen needs them.
import { lazy, Suspense, useState, type ComponentType } from 'react';
import { Backdrop } from './Backdrop';
import { loadSoon } from './load-soon';
import type { PanelProps } from './RisingPanel';

let ready: ComponentType<PanelProps> | undefined;

async function load() {
  ready = (await import('./RisingPanel')).RisingPanel;
  return { default: ready };
}

const arriving = lazy(load);
loadSoon(load);

export function PhonePanel(props: PanelProps) {
  const [Panel] = useState(() => ready ?? arriving);
  return (
    <Suspense fallback={<Backdrop onPress={props.onClose} />}>
      <Panel {...props} />
    </Suspense>
  );
}
