import { periodOf, rentCapFor } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { useRenewals } from '../../hooks/property/useLeases';
import { usePriceIndex, usePropertyName } from '../../hooks/property/useProperties';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { Renewal } from '../../services/property/leaseService';

function Offer({ bill, date }: Renewal) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const money = useMoney();
  const nameOf = usePropertyName();
  const index = usePriceIndex().data;
  const cap = index && rentCapFor(index, periodOf(date));
  const rate =
    cap &&
    `${t(cap.exact ? 'renewal.cap' : 'renewal.latestRate')}: ${money.percent(cap.percent, 100, { places: 2 })}`;
  return (
    <MenuRow
      icon="trending-up"
      tone="warning"
      title={t('renewal.title')}
      detail={`${joinDetails(nameOf(bill.propertyId) ?? bill.title, dates.short(date))}\n${rate ?? ''}`}
      onPress={() => navigate('RenewalForm', { billId: bill.id })}
    />
  );
}

/** The leases whose anniversary is near or has passed unanswered: all of them, or one property's. */
export function RenewalOffers({ propertyId }: { propertyId?: string }) {
  const renewals = useRenewals().data?.filter(
    ({ bill }) => !propertyId || bill.propertyId === propertyId
  );
  if (!renewals?.length) return null;
  return (
    <RowsCard>
      {renewals.map(renewal => (
        <Offer key={renewal.bill.id} {...renewal} />
      ))}
    </RowsCard>
  );
}
