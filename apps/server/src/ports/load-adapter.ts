import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { SetupError } from '../config';

/** Loads the default export of the module that a setting names, and checks that it has the interface's methods. */
export async function loadAdapter<Adapter extends object>(
  setting: string,
  file: string,
  methods: readonly (keyof Adapter & string)[],
): Promise<Adapter> {
  const loaded = (await import(pathToFileURL(path.resolve(file)).href).catch((error: Error) => {
    throw new SetupError(`${setting} could not be loaded: ${error.message.split('\n')[0]}`);
  })) as { default?: Adapter };
  const adapter = loaded.default;
  if (!adapter || methods.some((method) => typeof adapter[method] !== 'function')) {
    throw new SetupError(`${setting} must export by default an object with ${methods.join(', ')}`);
  }
  return adapter;
}
