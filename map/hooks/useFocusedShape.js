import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';

/** @returns {import('../focus/createShapeFocus').FocusedShape | null} */
export default function useFocusedShape() {
  return useStore(useServices().shapeFocus.store, (state) => state.shape);
}
