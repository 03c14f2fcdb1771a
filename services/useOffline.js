import { useStore } from 'zustand';
import { isOffline } from './connection';
import { useServices } from './ServicesContext';

export default function useOffline() {
  return useStore(useServices().connection, isOffline);
}
