import {
  areaSchema,
  currentShare,
  daySchema,
  firstChangedDay,
  isWhole,
  latestValuation,
  leavingDay,
  parseAmount,
  parseArea,
  parseShare,
  type PropertyKind,
  propertySchema,
  type Share,
  WHOLE_SHARE,
  withShare,
  writeShare,
  writeTypedDecimal,
} from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import { amountText, optionalTypedAmount, typedAmount, typedField } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { readField } from './readField';
import { useCorrection } from './useCorrection';
import type { ShownProperty } from './usePortfolio';
import { useFirstChartDay } from './useWorthHistory';

export const SHARE_EDITS = ['change', 'correction'] as const;

const typedArea = areaSchema
  .extend({ size: z.string() })
  .transform(({ size, unit }, context) =>
    size.trim() === '' ? null : readField(context, 'size', parseArea(size, unit))
  );

const formSchema = propertySchema.pick({ name: true, kind: true }).extend({
  valueMinor: typedAmount,
  date: daySchema.nullable().pipe(daySchema),
  share: typedField(parseShare, 'property.shareProblems'),
  /** Whether a new share is a change from `date` on, or a correction. */
  shareIs: z.enum(SHARE_EDITS),
  linkedAmounts: propertySchema.shape.linkedAmounts,
  area: typedArea,
  purchaseMinor: optionalTypedAmount,
  purchaseDate: daySchema.nullable(),
  note: propertySchema.shape.note.unwrap(),
  shared: z.boolean(),
});

const shareText = (share: Share) => (isWhole(share) ? '' : writeShare(share));

/** A new property takes its first valuation here. An edit leaves the valuations alone. */
export function usePropertyForm(shown?: ShownProperty) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { run, offerUndo } = useAction();
  const attempt = useCorrection();
  const today = useToday();
  const held = useOpened(shown);
  const heldShare = shareText(held ? currentShare(held) : WHOLE_SHARE);
  const chartStart = useFirstChartDay() ?? today;
  // With no past, or once the property has gone, a new share can only be a correction.
  const canChange = held && !leavingDay(held) && firstChangedDay([held, null], chartStart, today);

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
      share: heldShare,
      shareIs: 'change',
      linkedAmounts: held?.linkedAmounts,
      area: { size: writeTypedDecimal(held?.area?.size), unit: held?.area?.unit ?? 'm2' },
      purchaseMinor: amountText(held?.purchaseMinor),
      purchaseDate: held?.purchaseDate ?? null,
      note: held?.note ?? '',
      shared: held?.shared ?? false,
    },
    save({ valueMinor, date, share, shareIs, shared, ...details }) {
      if (held) {
        const from = canChange && shareIs === 'change' ? date : undefined;
        const values = {
          ...details,
          ...(shareText(share) !== heldShare && withShare(held, share, from)),
        };
        return attempt(writes =>
          writes.edit(held, values, shared === held.shared ? undefined : shared)
        );
      }
      const valuations = [{ date, valueMinor }];
      const added = { ...details, id: newId(), assetClass: 'property' as const, share, valuations };
      return attempt(writes => writes.save(added, shared), {
        about: 'add',
        instead: writes => writes.save({ ...added, countedFrom: today }, shared),
      });
    },
  });
  const typed = { ...form.getValues(), ...useWatch({ control: form.control }) };
  const share = parseShare(typed.share).value;

  async function remove({ id, name, sale, removedOn }: ShownProperty) {
    const done = await attempt(
      async writes => offerUndo(t('property.deleted', { name }), await writes.remove(id)),
      removedOn
        ? undefined
        : {
            about: sale ? 'deleteSold' : 'delete',
            instead: async writes =>
              offerUndo(t('putAway.done', { name }), await writes.putAway(id)),
          }
    );
    if (done) form.close();
  }

  return {
    form,
    typed,
    valueMinor: parseAmount(typed.valueMinor).value,
    share: share ?? WHOLE_SHARE,
    asksAboutShare: Boolean(canChange && share && shareText(share) !== heldShare),
    area: parseArea(typed.area.size ?? '', typed.area.unit ?? 'm2'),
    suggestAreaUnit(kind: PropertyKind) {
      if (form.getValues('area.size') === '')
        form.setValue('area.unit', kind === 'field' ? 'donum' : 'm2');
    },
    remove: held && (() => run(() => remove(held))),
  };
}
