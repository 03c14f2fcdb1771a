import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useSavedLine from '../../services/useSavedLine';

/** The saved route or track that the home map shows. */
export default function useActiveLine() {
  const { kind, id } = useStore(useServices().activeLine);
  return { kind, ...useSavedLine(kind, id) };
}
