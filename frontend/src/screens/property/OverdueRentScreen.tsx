import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { PageList } from '../../components/Screen/PageList';
import { Screen } from '../../components/Screen/Screen';
import { CardSlice } from '../../components/ui/Card';
import { usePropertyBooks, usePropertyName } from '../../hooks/property/useProperties';
import type { RouteProps } from '../../navigation/routes';
import { ExpectedRow } from '../bills/DueRows';

export function OverdueRentScreen({ route }: RouteProps<'OverdueRent'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const name = usePropertyName()(id);
  const live = usePropertyBooks(id);
  const overdue = (name !== undefined && live.data?.overdue) || [];
  return (
    <Screen ownScroll title={t('earnings.overdue')} subtitle={name} actions={<PrivacyButton />}>
      <PageList
        data={overdue}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === overdue.length - 1}>
            <ExpectedRow item={item} />
          </CardSlice>
        )}
        ListEmptyComponent={
          <Loaded live={live}>
            {() => <EmptyState icon="checkmark-circle" text={t('earnings.noOverdue')} />}
          </Loaded>
        }
      />
    </Screen>
  );
}
