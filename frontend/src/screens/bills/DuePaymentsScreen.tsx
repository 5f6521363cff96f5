import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { PageList } from '../../components/Screen/PageList';
import { Screen } from '../../components/Screen/Screen';
import { CardSlice } from '../../components/ui/Card';
import { useDueLines } from '../../hooks/bills/useOutlook';
import { useNavigate } from '../../hooks/useNavigate';
import { usePeriod } from '../../hooks/usePeriod';
import { useScope } from '../../hooks/useScope';
import type { RouteProps } from '../../navigation/routes';
import { DueRow } from './DueRows';

const STEP = 50;

export function DuePaymentsScreen({ route }: RouteProps<'DuePayments'>) {
  const type = route.params?.type === 'income' ? 'income' : 'expense';
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [limit, setLimit] = useState(STEP);
  const live = useDueLines(type, usePeriod().period, limit);
  const payments = live.data ?? [];

  return (
    <Screen
      ownScroll
      title={t(`bills.due.${type}`)}
      subtitle={useScope().scopeName}
      actions={<PrivacyButton />}
    >
      <PageList
        data={payments}
        keyExtractor={payment => payment.id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === payments.length - 1}>
            <DueRow line={item} />
          </CardSlice>
        )}
        onEndReached={payments.length === limit ? () => setLimit(limit + STEP) : undefined}
        ListEmptyComponent={
          <Loaded live={live}>
            {() => (
              <EmptyState
                icon="checkmark-circle"
                text={t(`bills.nothingDue.${type}`)}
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
