import { UNIT_SYSTEMS } from '@forcella/core/model/units';
import { ROUTING_PROFILES } from '@forcella/core/model/activity';
import { LANGUAGES } from '@forcella/core/model/language';
import { z } from 'zod';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createPreferenceStore, type PreferenceStore } from '../createPreferenceStore';

export const GUIDANCE_MODES = ['voice', 'vibration', 'warnings'] as const;
export type GuidanceMode = (typeof GUIDANCE_MODES)[number];

export const settingsSchema = z.object({
  locale: z.enum(['system', ...LANGUAGES]),
  units: z.enum(UNIT_SYSTEMS),
  defaultProfile: z.enum(ROUTING_PROFILES),
  backgroundLocation: z.boolean(),
  hasRequestedBackgroundAccess: z.boolean(),
  guidanceMode: z.enum(GUIDANCE_MODES),
  guidanceOrientation: z.enum(['headingUp', 'northUp']),
  keepScreenOn: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = PreferenceStore<Settings>;

export const SETTINGS_KEY = { name: 'settings', schema: settingsSchema };

export const DEFAULT_SETTINGS: Settings = {
  locale: 'system',
  units: 'metric',
  defaultProfile: 'hike',
  backgroundLocation: true,
  hasRequestedBackgroundAccess: false,
  guidanceMode: 'voice',
  guidanceOrientation: 'headingUp',
  keepScreenOn: false,
};

export function createSettingsStore(storage: DocumentStorage): SettingsStore {
  return createPreferenceStore(storage, SETTINGS_KEY, DEFAULT_SETTINGS);
}
