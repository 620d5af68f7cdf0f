import { Mutex } from 'async-mutex';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'settings';

export const settingsSchema = z.object({
  hasCompletedFirstRun: z.boolean(),
  aiEnabled: z.boolean(),
  organizerMode: z.enum(['device', 'server']),
  /** The user's own server. Empty means the one in the build's configuration. */
  serverUrl: z.string(),
  serverModel: z.string(),
  reviewCadence: z.enum(['week', 'month']),
  defaultReminderHour: z.number().int().min(0).max(23),
  currency: z.string().regex(/^[A-Z]{3}$/),
  appearance: z.enum(['system', 'light', 'dark']),
});

/** Holds the user's settings in a store. A change is visible only after it is on disk. */
export function createSettingsService({ keyValueStore, locale, config }) {
  const mutex = new Mutex();
  const store = createStore(() => ({
    hasCompletedFirstRun: false,
    aiEnabled: true,
    organizerMode: config.defaultOrganizerMode,
    serverUrl: '',
    serverModel: '',
    reviewCadence: 'week',
    defaultReminderHour: 9,
    currency: locale.getRegion().currency,
    appearance: 'system',
  }));

  function update(changes) {
    return mutex.runExclusive(async () => {
      const settings = settingsSchema.parse({
        ...store.getState(),
        ...changes,
      });
      await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings));
      store.setState(settings);
    });
  }

  /** Rejects when the settings are unreadable: the defaults could switch AI back on. */
  async function load() {
    const stored = JSON.parse(await keyValueStore.getItem(STORAGE_KEY));
    if (stored === null) {
      // Stores the defaults, so that the currency does not follow a later change of region.
      await update({});
    } else {
      store.setState(settingsSchema.parse({ ...store.getState(), ...stored }));
    }
  }

  return { store, get: store.getState, update, load };
}
