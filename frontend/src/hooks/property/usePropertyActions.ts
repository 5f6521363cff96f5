import type { Property } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useCorrection } from '../portfolio/useCorrection';
import { useAction } from '../useAction';

/** What one tap does on a property's page. */
export function usePropertyActions({ id, name }: { id: string; name: string }) {
  const { t } = useTranslation();
  const { holdings, properties } = useServices();
  const { run, offerUndo } = useAction();
  const attempt = useCorrection();
  const edit = (values: Partial<Property>, text: string) =>
    run(() => attempt(async writes => offerUndo(text, await writes.editProperty(id, values))));

  return {
    setLinkedAmounts: (linkedAmounts: Property['linkedAmounts']) =>
      run(() => holdings.editProperty(id, { linkedAmounts })),
    addTaxReminder: () =>
      run(async () =>
        offerUndo(t('propertyTax.added', { name }), await properties.addTaxReminder(id))
      ),
    putAway: () =>
      run(async () => offerUndo(t('putAway.done', { name }), await holdings.putAway(id))),
    putBack: () => edit({ removedOn: undefined }, t('putAway.restored', { name })),
    countInPast: () => edit({ countedFrom: undefined }, t('property.countedInPast', { name })),
  };
}
