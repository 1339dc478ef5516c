// "Online" means that our server answered the last request. The system's network state is only a hint.
import { create } from 'zustand';

export const useOnline = create<boolean>(() => true);
export const isOnline = (): boolean => useOnline.getState();
export const setOnline = (online: boolean): void => useOnline.setState(online, true);

/** The reason beside a control that is disabled without a connection. */
export const NEEDS_CONNECTION = 'Needs a connection';
