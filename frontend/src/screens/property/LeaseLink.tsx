import { type Bill, canBeLease } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';

/** Leads from a rent bill to its lease. This is how a tenant, who has no property, gets one. */
export function LeaseLink({ bill }: { bill: Bill }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  if (!canBeLease(bill)) return null;
  return (
    <RowsCard>
      <MenuRow
        icon="document-text"
        title={t('lease.title')}
        detail={
          bill.leaseStart ? `${t('lease.start')}: ${dates.long(bill.leaseStart)}` : t('lease.offer')
        }
        onPress={() => navigate('LeaseForm', { billId: bill.id })}
      />
    </RowsCard>
  );
}
