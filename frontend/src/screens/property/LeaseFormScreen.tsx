import { anniversariesOf, type Bill, MAX_TITLE_LENGTH, periodOf } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { AmountField } from '../../components/Form/AmountField';
import { ScopeField, SwitchField } from '../../components/Form/ChoiceFields';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useBill } from '../../hooks/bills/useBill';
import type { ShownProperty } from '../../hooks/portfolio/usePortfolio';
import { useLeaseStartForm, useLettingForm } from '../../hooks/property/useLeaseForm';
import { useUnlinkedRents } from '../../hooks/property/useLeases';
import { usePropertyBooks } from '../../hooks/property/useProperties';
import { useDates, useToday } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import type { RouteProps } from '../../navigation/routes';
import { LoadedProperty } from '../portfolio/LoadedProperty';

function StartForm({ bill, propertyId }: { bill: Bill; propertyId?: string }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { form, leaseStart, remove } = useLeaseStartForm(bill, propertyId);
  const { current, next } = leaseStart ? anniversariesOf(leaseStart, dates.today) : {};
  const renewal = current && current >= dates.today ? current : next;
  return (
    <FormScreen title={t('lease.title')} form={form} onDelete={remove}>
      <RowsCard>
        <ListRow
          icon="key"
          title={bill.title}
          value={<Amount minor={bill.amountMinor ?? undefined} />}
        />
      </RowsCard>
      <DateField
        control={form.control}
        name="leaseStart"
        label={t('lease.start')}
        shortcuts={[0]}
      />
      {renewal && (
        <Notice icon="calendar" text={t('lease.nextRenewal', { date: dates.long(renewal) })} />
      )}
      <Notice text={t('lease.why')} />
    </FormScreen>
  );
}

interface LettingProps {
  property: ShownProperty;
  monthEntered: boolean;
  onUse: (bill: Bill) => void;
}

function LettingForm({ property, monthEntered, onUse }: LettingProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const money = useMoney();
  const { form, firstDay, suggestDay } = useLettingForm(property, monthEntered);
  const { control } = form;
  return (
    <FormScreen title={t('lease.let')} form={form}>
      <AmountField control={control} name="amountMinor" label={t('lease.rent')} autoFocus />
      {useUnlinkedRents().data?.map(bill => (
        <Notice
          key={bill.id}
          tone="warning"
          text={t('lease.existing', {
            name: bill.title,
            amount: money.lira(bill.amountMinor ?? 0),
          })}
          action={{ label: t('lease.useExisting'), onPress: () => onUse(bill) }}
        />
      ))}
      <DateField
        control={control}
        name="leaseStart"
        label={t('lease.start')}
        shortcuts={[0]}
        onChanged={suggestDay}
      />
      <TextField
        control={control}
        name="dayOfMonth"
        label={t('templates.dayOfMonth')}
        hint={firstDay && t('lease.firstRent', { date: dates.long(firstDay) })}
        inputMode="numeric"
        selectTextOnFocus
      />
      <SwitchField
        control={control}
        name="monthEntered"
        title={t('lease.monthEntered')}
        detail={t('lease.monthEnteredHint')}
      />
      <TextField control={control} name="title" label={t('common.name')} limit={MAX_TITLE_LENGTH} />
      <ScopeField control={control} name="scope" />
    </FormScreen>
  );
}

function Letting({ property }: { property: ShownProperty }) {
  const { t } = useTranslation();
  const month = periodOf(useToday());
  const live = usePropertyBooks(property.id);
  const [existing, setExisting] = useState<Bill>();
  if (existing) return <StartForm bill={existing} propertyId={property.id} />;
  return (
    <LoadedRecord title={t('lease.let')} live={live}>
      {({ months }) => (
        <LettingForm
          property={property}
          monthEntered={months.some(({ period, rentMinor }) => period === month && rentMinor > 0)}
          onUse={setExisting}
        />
      )}
    </LoadedRecord>
  );
}

function OfBill({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <LoadedRecord title={t('lease.title')} live={useBill(id)}>
      {bill => <StartForm bill={bill} />}
    </LoadedRecord>
  );
}

export const LeaseFormScreen = ({ route: { params } }: RouteProps<'LeaseForm'>) =>
  params?.billId ? (
    <OfBill id={params.billId} />
  ) : (
    <LoadedProperty id={params?.propertyId}>
      {property => <Letting property={property} />}
    </LoadedProperty>
  );
