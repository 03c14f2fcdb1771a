import { z } from 'zod';
import { useStore } from 'zustand';
import { useServices } from './ServicesContext';

export const MAX_FOCUS_OPACITY = 0.8;

export const settingsSchema = z.object({
  displayName: z.string().optional(),
  units: z.enum(['metric', 'imperial']).default('metric'),
  baseLayer: z
    .enum(['outdoor', 'topographic', 'cycling', 'satellite', 'vector'])
    .default('outdoor'),
  overlays: z.array(z.string()).default(['pois', 'photos']),
  focusMode: z.enum(['off', 'darken', 'fade']).default('off'),
  focusOpacity: z.number().min(0).max(MAX_FOCUS_OPACITY).default(0.5),
  voice: z.enum(['on', 'voiceOnly', 'off']).default('on'),
});

/** One of the user's settings. Change it with `settings.setState`. */
export function useSetting(name) {
  return useStore(useServices().settings, (settings) => settings[name]);
}
