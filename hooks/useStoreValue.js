import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../context/RuntimeContext';

/** Selects from the store. Arrays and objects are compared shallowly. */
export const useStoreValue = selector =>
  useStore(useRuntime().store, useShallow(selector));
