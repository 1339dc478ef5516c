import AsyncStorage from '@react-native-async-storage/async-storage';
import { createChunkedStore } from './engine/chunked-store';
import type { DeviceStore } from './engine/ledger';

export interface OpenStore extends DeviceStore {
  close?: () => void;
}

/** `scope` names one member of one server. A phone has no other tab whose changes it could hear of. */
export const openDeviceStore = (scope: string, _onOutsideChange: () => void): OpenStore =>
  createChunkedStore(AsyncStorage, scope);
