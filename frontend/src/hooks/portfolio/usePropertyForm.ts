import {
  areaSchema,
  daySchema,
  isWhole,
  latestValuation,
  parseAmount,
  parseArea,
  parseShare,
  type PropertyKind,
  propertySchema,
  WHOLE_SHARE,
  writeShare,
  writeTypedDecimal,
} from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import { amountText, optionalTypedAmount, typedAmount, typedField } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useToday } from '../useDates';
import { readField } from './readField';
import type { ShownProperty } from './usePortfolio';

const typedArea = areaSchema
  .extend({ size: z.string() })
  .transform(({ size, unit }, context) =>
    size.trim() === '' ? null : readField(context, 'size', parseArea(size, unit))
  );

const formSchema = propertySchema.pick({ name: true, kind: true }).extend({
  valueMinor: typedAmount,
  date: daySchema.nullable().pipe(daySchema),
  share: typedField(parseShare, 'property.shareProblems'),
  area: typedArea,
  purchaseMinor: optionalTypedAmount,
  purchaseDate: daySchema.nullable(),
  note: propertySchema.shape.note.unwrap(),
  shared: z.boolean(),
});

/** A new property takes its first valuation here. An edit leaves the valuations alone. */
export function usePropertyForm(held?: ShownProperty) {
  const { t } = useTranslation();
  const { holdings, newId } = useServices();
  const today = useToday();

  const form = useFormScreen({
    schema: formSchema.refine(
      ({ purchaseDate }) => !purchaseDate || !held?.sale || purchaseDate <= held.sale.date,
      { path: ['purchaseDate'], error: 'property.afterSale' }
    ),
    initial: {
      name: held?.name ?? '',
      kind: held?.kind ?? 'house',
      valueMinor: amountText(held && latestValuation(held).valueMinor),
      date: today,
      share: held && !isWhole(held.share) ? writeShare(held.share) : '',
      area: { size: writeTypedDecimal(held?.area?.size), unit: held?.area?.unit ?? 'm2' },
      purchaseMinor: amountText(held?.purchaseMinor),
      purchaseDate: held?.purchaseDate ?? null,
      note: held?.note ?? '',
      shared: held?.shared ?? false,
    },
    save({ valueMinor, date, shared, ...details }): Promise<unknown> {
      const sharing = shared === form.formState.defaultValues?.shared ? undefined : shared;
      if (held) return holdings.editProperty(held.id, details, sharing);
      const valuations = [{ date, valueMinor }];
      return holdings.save(
        { ...details, id: newId(), assetClass: 'property', valuations },
        sharing
      );
    },
  });
  const [value, share, area] = useWatch({
    control: form.control,
    name: ['valueMinor', 'share', 'area'],
  });

  return {
    form,
    valueMinor: parseAmount(value).value,
    share: parseShare(share).value ?? WHOLE_SHARE,
    area: parseArea(area.size, area.unit).value,
    suggestAreaUnit(kind: PropertyKind) {
      if (form.getValues('area.size') === '')
        form.setValue('area.unit', kind === 'field' ? 'donum' : 'm2');
    },
    remove: held && (() => form.closeAfter(() => holdings.remove(held.id), t('property.deleted'))),
  };
}
