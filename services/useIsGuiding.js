import { useStore } from 'zustand';
import { useServices } from './ServicesContext';

export default function useIsGuiding() {
  return useStore(useServices().guide.store, ({ status }) => status !== 'idle');
}
