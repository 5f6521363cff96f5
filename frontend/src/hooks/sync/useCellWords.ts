import {
  cellsOf,
  type Kind,
  type KindData,
  rulesOf,
  type Share,
  type Valuation,
  writeForeign,
  writeShare,
} from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { knownIcon } from '../../constants/categoryIcons';
import { joinDetails } from '../../i18n/joinDetails';
import { clashes } from '../../i18n/tr/sync';
import { useCardChoices } from '../cards/useCards';
import { useCategories } from '../categories/useCategories';
import { useHoldingWords } from '../portfolio/useHoldingWords';
import { usePropertyName } from '../property/useProperties';
import { useDates } from '../useDates';
import { useLive } from '../useLive';
import { useMoney } from '../useMoney';

type Data = KindData[Kind];
type Typed = KindData[Exclude<Kind, 'snapshot' | 'importLine'>];
/** Bookkeeping, what never changes, and what another field's words include. Any other needs words. */
type Unworded =
  | 'anchorDay'
  | 'goalId'
  | 'idDay'
  | 'carriedMinor'
  | 'includedIds'
  | 'leftCharges'
  | 'pausedOn'
  | 'priceCurrency'
  | 'pricedOn'
  | 'realisedAt'
  | 'realisedBy'
  | 'rowDeleted'
  | 'statementPeriod'
  | 'typedAt';
type FieldsOf<Row> = Row extends unknown ? keyof Row : never;
type ValuesOf<Row, Field> = Row extends unknown ? NonNullable<Row[Field & keyof Row]> : never;

/** A cell of a dated list holds one entry. */
type Values = {
  [Field in Exclude<FieldsOf<Typed>, 'valuations' | 'shareChanges'>]: ValuesOf<Data, Field>;
} & {
  valuations: Valuation;
  shareChanges: { date: string; share: Share };
};
type Writers = {
  [Field in Exclude<keyof Values, Unworded>]: (
    value: Values[Field],
    row: Partial<Values>
  ) => string | undefined;
};

const isLabelled = (field: string): field is keyof typeof clashes.fields => field in clashes.fields;

/** Words one cell of any kind of row: what it is called, and what it holds. */
export function useCellWords() {
  const { t } = useTranslation();
  const { long, month } = useDates();
  const money = useMoney();
  const holding = useHoldingWords();
  const { categoryOf } = useCategories();
  const propertyName = usePropertyName();
  const cards = useCardChoices().data?.cards;
  const billTitles = useLive(['billTitles'], ['template', 'reminder'], ({ clashes }) =>
    clashes.billTitles()
  ).data;

  const lira = (minor: number) => money.lira(minor);
  const asTyped = (text: string) => text;
  const onOff = (on: boolean) => t(on ? 'clashes.values.on' : 'clashes.values.off');
  const valuation = ({ date, valueMinor }: Valuation) => joinDetails(lira(valueMinor), long(date));
  const unseen = t('clashes.values.unseen');
  const bill = (id: string) => billTitles?.find(one => one.id === id)?.title ?? unseen;

  const writers: Writers = {
    amountMinor: lira,
    bankTotalMinor: lira,
    limitMinor: lira,
    purchaseMinor: lira,
    targetMinor: lira,
    name: asTyped,
    note: asTyped,
    title: asTyped,
    autoPayFrom: long,
    closingDate: long,
    countedFrom: long,
    date: long,
    deadline: long,
    dueDate: long,
    restDate: long,
    leaseStart: long,
    purchaseDate: long,
    removedOn: long,
    billPeriod: month,
    lastPeriod: month,
    leaseRenewed: month,
    period: month,
    through: month,
    closingDay: String,
    dayOfMonth: String,
    dueDay: String,
    active: onOff,
    autoPay: onOff,
    archived: on => t(on ? 'clashes.values.archived' : 'clashes.values.inUse'),
    reopened: () => t('clashes.values.reopened'),
    categoryId: id => categoryOf(id).name,
    icon: icon => t(`icons.${knownIcon(icon)}`),
    mergedInto: id => categoryOf(id).name,
    cardId: id => cards?.find(card => card.id === id)?.name ?? unseen,
    propertyId: id => propertyName(id) ?? unseen,
    linkedTemplateId: bill,
    templateId: bill,
    reminderId: (id, row) => (row.templateId ? undefined : bill(id)),
    type: type => t(`flow.${type}`),
    status: (status, { type = 'expense' }) => t(`status.${type}.${status}`),
    partOf: minor => t('clashes.values.partOf', { amount: lira(minor) }),
    foreign: foreign => writeForeign(foreign, money.quantity),
    instalment: ({ number, count }) => `${number}/${count}`,
    earlierAmounts: earlier =>
      earlier.slice(-1).map(({ before }) => t('clashes.values.from', { month: month(before) }))[0],
    repeat: repeat => (repeat === 'none' ? undefined : t(`reminders.repeats.${repeat}`)),
    leadDays: count =>
      count === 0 ? t('clashes.values.sameDay') : t('clashes.values.daysBefore', { count }),
    opening: opening =>
      typeof opening === 'boolean'
        ? onOff(opening)
        : joinDetails(lira(opening.amountMinor), long(opening.date)),
    whose: whose => t(`atHand.owner.${whose}`),
    assetClass: assetClass => t(`assetClasses.${assetClass}`),
    symbol: (symbol, { assetClass = 'other' }) =>
      assetClass === 'property' ? symbol : holding.name(assetClass, symbol),
    quantity: (quantity, row) =>
      row.assetClass === 'deposit' ? holding.price(quantity) : money.quantity(quantity),
    avgCost: (cost, row) => holding.price(cost, row.currency),
    currency: (code, row) => (row.avgCost ? undefined : code),
    manualPrice: (price, row) => holding.price(price, row.priceCurrency),
    kind: kind => t(`property.kinds.${kind}`),
    area: holding.area,
    share: writeShare,
    shareChanges: ({ date, share }) => joinDetails(writeShare(share), long(date)),
    valuations: valuation,
    sale: valuation,
    linkedAmounts: extent => t(`clashes.values.linked.${extent}`),
  };

  return {
    label(cell: string) {
      const [field = ''] = cell.split('.');
      return isLabelled(field) ? t(`clashes.fields.${field}`) : t('clashes.record');
    },

    value(kind: Kind, data: Data, cell: string) {
      const fields = cellsOf(kind, data).get(cell) ?? {};
      const order =
        rulesOf(kind).together?.find(([first]) => first === cell) ?? Object.keys(fields);
      const words = order.map(field => {
        const write = writers[field as keyof Writers] as
          ((value: unknown, row: Data) => string) | undefined;
        const value = fields[field] ?? null;
        return (
          value !== null && !rulesOf(kind).bookkeeping?.includes(field) && write?.(value, data)
        );
      });
      return joinDetails(...words) || t('common.none');
    },
  };
}
