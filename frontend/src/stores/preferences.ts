import { idSchema, localeSchema, scopeFilterSchema, scopeSchema } from '@evcek/core';
import { z } from 'zod';
import { create } from 'zustand';
import { storage } from '../services/device/storage';
import { storedValue } from '../services/storedValue';

/** Each setting falls back by itself, so one damaged value does not cost the others. */
const preferencesSchema = z.object({
  locale: localeSchema.catch('tr'),
  privacyDefault: z.boolean().catch(false),
  viewScope: scopeFilterSchema.catch('all'),
  formScope: scopeSchema.catch('personal'),
  /** The card of the last new transaction. */
  formCardId: idSchema.nullable().catch(null),
});
type Preferences = z.infer<typeof preferencesSchema>;

const stored = storedValue(storage, 'preferences', preferencesSchema);

/** The device's own settings. They do not sync. */
export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

export async function loadPreferences() {
  usePreferences.setState((await stored.read().catch(() => null)) ?? {});
}

export function setPreferences(changes: Partial<Preferences>) {
  usePreferences.setState(changes);
  stored.write(usePreferences.getState()).catch(console.warn);
}

/** These were one account's choices. Whoever signs in next must not share a row by accident. */
export const forgetChoices = () =>
  setPreferences({ viewScope: 'all', formScope: 'personal', formCardId: null });
