import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useEverySecond from '../../ui/hooks/useEverySecond';

const SILENCE_MS = 10_000;

function troubleOf({ hasFailed, heardAtMs, isWeak }) {
  if (hasFailed) return 'failed';
  if (Date.now() - heardAtMs > SILENCE_MS) return 'silent';
  return isWeak ? 'weak' : null;
}

/**
 * Why the background stream gives no good fixes, if it doesn't.
 *
 * @returns {'forbidden' | 'failed' | 'silent' | 'weak' | null}
 */
export default function useGpsTrouble() {
  const { fixStream, position } = useServices();
  const trouble = useStore(fixStream.store, troubleOf);
  const permission = useStore(position.store, (state) => state.permission);
  useEverySecond();
  return permission && permission !== 'precise' ? 'forbidden' : trouble;
}
