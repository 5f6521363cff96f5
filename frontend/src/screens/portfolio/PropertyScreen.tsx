import { needsValuation } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useMemberName } from '../../hooks/household/useMemberName';
import { useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import { type ShownProperty, useProperty } from '../../hooks/portfolio/usePortfolio';
import { useDates } from '../../hooks/useDates';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { RouteProps } from '../../navigation/routes';
import { PropertyFacts, PropertyHero } from './PropertyFigures';
import { ValuationHistory } from './ValuationHistory';

function Details({ property, deleted }: { property: ShownProperty; deleted: boolean }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const words = useHoldingWords();
  const nameOf = useMemberName();
  const { id, sale } = property;
  const isOwn = property.scope === 'personal';
  useLeaveWhen(deleted);

  return (
    <Screen
      title={property.name}
      subtitle={joinDetails(
        t(`property.kinds.${property.kind}`),
        words.area(property.area),
        words.share(property.share)
      )}
      actions={
        <>
          <PrivacyButton />
          {isOwn && (
            <IconButton
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigate('PropertyForm', { id })}
            />
          )}
        </>
      }
      footer={
        isOwn &&
        !sale && (
          <Button label={t('valuation.add')} onPress={() => navigate('ValuationForm', { id })} />
        )
      }
    >
      {!isOwn && (
        <Notice icon="people" text={t('property.sharedBy', { name: nameOf(property.createdBy) })} />
      )}
      {sale && <Notice text={t('sale.soldOn', { date: dates.long(sale.date) })} />}
      {isOwn && needsValuation(property, dates.today) && (
        <Notice tone="warning" icon="time" text={t('property.stale')} />
      )}
      <PropertyHero property={property} />
      <ValuationHistory property={property} />
      <PropertyFacts property={property} />
      {isOwn && (
        <RowsCard>
          <MenuRow
            icon="pricetag"
            title={t(sale ? 'sale.edit' : 'sale.mark')}
            onPress={() => navigate('SaleForm', { id })}
          />
        </RowsCard>
      )}
    </Screen>
  );
}

export function PropertyScreen({ route }: RouteProps<'Property'>) {
  const { t } = useTranslation();
  const live = useProperty(route.params?.id, 'any');
  return (
    <LoadedRecord title={t('assetClasses.property')} live={live}>
      {property => <Details property={property} deleted={live.data === null} />}
    </LoadedRecord>
  );
}
