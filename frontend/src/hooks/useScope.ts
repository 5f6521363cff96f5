import type { Scope, ScopeFilter } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { setPreferences, usePreferences } from '../stores/preferences';
import { useAccount } from './session/useAccount';

/** The remembered scope of what is shown and of new rows. With no household there is no choice. */
export function useScope() {
  const { t } = useTranslation();
  const inHousehold = useAccount().householdId !== null;
  const preferences = usePreferences();
  const scope: ScopeFilter = inHousehold ? preferences.viewScope : 'all';
  const formScope: Scope = inHousehold ? preferences.formScope : 'personal';
  return {
    inHousehold,
    scope,
    /** For a title, so that a household's figures always say whose they are. */
    scopeName: inHousehold ? t(`scope.${scope}`) : undefined,
    formScope,
    setScope: (viewScope: ScopeFilter) => setPreferences({ viewScope }),
  };
}
