import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';

/** The user's latest position, or null. The GPS runs while this screen is in front. */
export default function useLivePosition() {
  const { position } = useServices();
  useFocusEffect(position.watch);
  return useStore(position.store, (state) => state.fix);
}
