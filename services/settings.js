import { displayNameSchema } from '@tarnway/core/displayName';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useServices } from './ServicesContext';

export const MAX_FOCUS_OPACITY = 0.8;

export const settingsSchema = z.object({
  displayName: displayNameSchema.optional().catch(undefined),
  units: z.enum(['metric', 'imperial']).default('metric'),
  baseLayer: z
    .enum(['outdoor', 'topographic', 'cycling', 'satellite', 'vector'])
    .default('outdoor'),
  overlays: z.array(z.string()).default(['pois', 'photos']),
  focusMode: z.enum(['off', 'darken', 'fade']).default('off'),
  focusOpacity: z.number().min(0).max(MAX_FOCUS_OPACITY).default(0.5),
  voice: z.enum(['on', 'voiceOnly', 'off']).default('on'),
});

const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

/**
 * The store of settings. Beside them it holds `deviceId`, the secret that owns this phone's
 * uploads, and `chosen`, the names of the settings that the user has set.
 */
export function createSettings({ storage, newId }) {
  const store = storage.state(
    'settings',
    settingsSchema.extend({
      deviceId: z.string().default(newId),
      chosen: z.array(z.string()).default([]),
    }),
  );

  function setState(changes) {
    const chosen = [...new Set([...store.getState().chosen, ...Object.keys(changes)])];
    store.setState({ ...changes, chosen });
  }

  /** Rejects unless the id is on disk: one that is lost could never delete its uploads. */
  const storedDeviceId = async () => (await store.save()).deviceId;

  // If this fails, the id's first use tries again.
  Promise.allSettled([storedDeviceId()]);

  return {
    ...store,
    setState,
    storedDeviceId,

    /** What the user has set, for a backup. */
    choices: () => pick(store.getState(), store.getState().chosen),

    /** Takes those of a backup's choices that were never made on this phone. Answers how many. */
    adoptChoices(choices) {
      const checked = settingsSchema.parse(choices);
      const names = Object.keys(checked).filter(
        (name) => name in choices && !store.getState().chosen.includes(name),
      );
      setState(pick(checked, names));
      return names.length;
    },
  };
}

/** One of the user's settings. Change it with `settings.setState({ name: value })`. */
export function useSetting(name) {
  return useStore(useServices().settings, (settings) => settings[name]);
}
