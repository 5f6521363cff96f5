import { PROPERTY_CATEGORIES } from '@evcek/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { putToastAside } from '../../stores/toast';
import { useSelection } from '../ledger/useSelection';
import { useAction } from '../useAction';
import { useDebounced } from '../useDebounced';
import { useGoBack } from '../useNavigate';

const NONE_PICKED = new Map<string, never>();

/** Picks rows that belong to no property, from any number of categories, and links them in one write. */
export function useLinkRows({ id, name }: { id: string; name: string }) {
  const { t } = useTranslation();
  const { properties } = useServices();
  const { run, busy, offerUndo } = useAction();
  const goBack = useGoBack();
  const [typed, setTyped] = useState('');
  const [categoryId, setCategoryId] = useState<string | undefined>(PROPERTY_CATEGORIES[0]);
  const filter = { withoutProperty: true, categoryId, text: useDebounced(typed.trim()) } as const;
  const selection = useSelection(filter);
  const { rows, picked } = selection;
  useEffect(putToastAside, []);

  return {
    filter,
    typed,
    setTyped,
    setCategoryId,
    busy,
    selection: { ...selection, picked: picked ?? NONE_PICKED },
    link: () =>
      run(async () => {
        offerUndo(t('links.done', { count: rows.length, name }), await properties.link(id, rows));
        goBack();
      }),
  };
}
