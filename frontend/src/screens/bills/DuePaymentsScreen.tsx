import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { DueRow } from './DueRows';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { PageList } from '../../components/Screen/PageList';
import { Screen } from '../../components/Screen/Screen';
import { CardSlice } from '../../components/ui/Card';
import { useDuePayments } from '../../hooks/bills/useOutlook';
import { useNavigate } from '../../hooks/useNavigate';
import { usePeriod } from '../../hooks/usePeriod';
import { useScope } from '../../hooks/useScope';

const STEP = 50;

export function DuePaymentsScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [limit, setLimit] = useState(STEP);
  const live = useDuePayments(usePeriod().period, limit);
  const payments = live.data ?? [];

  return (
    <Screen
      ownScroll
      title={t('home.due')}
      subtitle={useScope().scopeName}
      actions={<PrivacyButton />}
    >
      <PageList
        data={payments}
        keyExtractor={payment => payment.id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === payments.length - 1}>
            <DueRow payment={item} />
          </CardSlice>
        )}
        onEndReached={payments.length === limit ? () => setLimit(limit + STEP) : undefined}
        ListEmptyComponent={
          <Loaded live={live}>
            {() => (
              <EmptyState
                icon="checkmark-circle"
                text={t('home.nothingDue')}
                action={{
                  label: t('reminders.add'),
                  icon: 'add',
                  onPress: () => navigate('ReminderForm'),
                }}
              />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
