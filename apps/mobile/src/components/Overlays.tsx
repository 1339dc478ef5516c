import { DialogHost } from './DialogHost';
import { useIsTopLayer } from './layers';
import { ToastHost } from './ToastHost';

export function Overlays({ root = false }: { root?: boolean }) {
  if (!useIsTopLayer(root)) return null;
  return (
    <>
      <DialogHost />
      <ToastHost />
    </>
  );
}
