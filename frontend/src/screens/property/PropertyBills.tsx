import { type Bill, leavingDay, nextDueOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { RowsCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { useCategories } from '../../hooks/categories/useCategories';
import { usePropertyActions } from '../../hooks/property/usePropertyActions';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import type { BooksProps } from './Earnings';

function BillRow({ bill }: { bill: Bill }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const { categoryOf } = useCategories();
  const next = nextDueOf(bill, dates.today);
  const isLate = next && next.date < dates.today;
  const amountMinor = next?.owedMinor ?? bill.amountMinor;
  return (
    <MenuRow
      icon={bill.categoryId ? categoryOf(bill.categoryId).icon : 'notifications'}
      tone={bill.type}
      title={bill.title}
      detail={
        next &&
        t(isLate ? 'statements.lateSince' : 'lease.nextDue', { date: dates.relative(next.date) })
      }
      value={amountMinor !== null && <Amount minor={amountMinor} />}
      onPress={() => navigate('Bill', { id: bill.id })}
    />
  );
}

/** A property's bills, and the ways to give it more: letting it, its tax and its earlier rows. */
export function PropertyBills({ property, books: { bills } }: BooksProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { addTaxReminder } = usePropertyActions(property);
  const { id } = property;
  const isHeld = property.scope === 'personal' && !leavingDay(property);
  const rent = bills.find(({ type }) => type === 'income');
  const hasTax = bills.some(
    ({ categoryId, repeat }) => categoryId === 'tax' && repeat === 'halfYearly'
  );
  if (property.scope !== 'personal' && bills.length === 0) return null;

  return (
    <RowsCard>
      {bills.map(bill => (
        <BillRow key={bill.id} bill={bill} />
      ))}
      {isHeld && !rent?.leaseStart && (
        <MenuRow
          icon="key"
          title={t(rent ? 'lease.title' : 'lease.let')}
          detail={t(rent ? 'lease.offer' : 'lease.letHint')}
          label={t(rent ? 'lease.title' : 'lease.let')}
          onPress={() => navigate('LeaseForm', rent ? { billId: rent.id } : { propertyId: id })}
        />
      )}
      {isHeld && !hasTax && (
        <ListRow
          icon="document-text"
          title={t('propertyTax.add')}
          detail={t('propertyTax.hint')}
          mark={<Icon name="add-circle" />}
          onPress={addTaxReminder}
        />
      )}
      {property.scope === 'personal' && (
        <MenuRow
          icon="link"
          title={t('links.title')}
          detail={t('links.hint')}
          onPress={() => navigate('LinkRows', { id })}
        />
      )}
    </RowsCard>
  );
}
