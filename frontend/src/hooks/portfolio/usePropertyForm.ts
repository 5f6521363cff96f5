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
import {
  amountText,
  optionalTypedAmount,
  orEmpty,
  typedAmount,
  typedField,
} from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useToday } from '../useDates';
import { readField } from './readField';
import type { ShownProperty } from './usePortfolio';

const formSchema = propertySchema
  .pick({ name: true, kind: true })
  .extend({
    valueMinor: typedAmount,
    date: daySchema.nullable().pipe(daySchema),
    share: typedField(parseShare, 'property.shareProblems'),
    area: z.string(),
    areaUnit: areaSchema.shape.unit,
    purchaseMinor: optionalTypedAmount,
    purchaseDate: daySchema.nullable(),
    note: propertySchema.shape.note.unwrap(),
    shared: z.boolean(),
  })
  .transform(({ area, areaUnit, ...rest }, context) => ({
    ...rest,
    area: readField(context, 'area', orEmpty(text => parseArea(text, areaUnit))(area)),
  }));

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
      area: writeTypedDecimal(held?.area?.size),
      areaUnit: held?.area?.unit ?? 'm2',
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
  const [value, share, area, areaUnit] = useWatch({
    control: form.control,
    name: ['valueMinor', 'share', 'area', 'areaUnit'],
  });

  return {
    form,
    valueMinor: parseAmount(value).value,
    share: parseShare(share).value ?? WHOLE_SHARE,
    area: parseArea(area, areaUnit).value,
    suggestAreaUnit(kind: PropertyKind) {
      if (form.getValues('area') === '')
        form.setValue('areaUnit', kind === 'field' ? 'donum' : 'm2');
    },
    remove: held && (() => form.closeAfter(() => holdings.remove(held.id), t('property.deleted'))),
  };
}
