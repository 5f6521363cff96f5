import { currentShare, leavingDay, needsValuation } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/Loaded/Loaded';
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
import { usePropertyBooks } from '../../hooks/property/useProperties';
import { usePropertyActions } from '../../hooks/property/usePropertyActions';
import { useDates } from '../../hooks/useDates';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { RouteProps } from '../../navigation/routes';
import { Earnings, EarningsByYear } from '../property/Earnings';
import { PropertyBills } from '../property/PropertyBills';
import { RenewalOffers } from '../property/RenewalOffers';
import { PropertyFacts, PropertyHero } from './PropertyFigures';
import { ValuationHistory } from './ValuationHistory';

function Details({ property, deleted }: { property: ShownProperty; deleted: boolean }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const words = useHoldingWords();
  const nameOf = useMemberName();
  const actions = usePropertyActions(property);
  const { id, sale, removedOn, countedFrom } = property;
  const live = usePropertyBooks(id);
  const books = live.data;
  const isOwn = property.scope === 'personal';
  useLeaveWhen(deleted);

  return (
    <Screen
      title={property.name}
      subtitle={joinDetails(
        t(`property.kinds.${property.kind}`),
        words.area(property.area),
        words.share(currentShare(property))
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
        !leavingDay(property) && (
          <Button label={t('valuation.add')} onPress={() => navigate('ValuationForm', { id })} />
        )
      }
    >
      {!isOwn && (
        <Notice icon="people" text={t('property.sharedBy', { name: nameOf(property.createdBy) })} />
      )}
      {sale && <Notice text={t('sale.soldOn', { date: dates.long(sale.date) })} />}
      {!sale && removedOn && <Notice text={t('putAway.since', { date: dates.long(removedOn) })} />}
      {isOwn && needsValuation(property, dates.today) && (
        <Notice tone="warning" icon="time" text={t('property.stale')} />
      )}
      <PropertyHero property={property} />
      <RenewalOffers propertyId={id} />
      {live.error && <LoadFailure {...live} />}
      {books && (
        <>
          <Earnings property={property} books={books} />
          <PropertyBills property={property} books={books} />
          <EarningsByYear property={property} books={books} />
        </>
      )}
      <ValuationHistory property={property} />
      <PropertyFacts property={property} />
      {isOwn && (
        <RowsCard>
          <MenuRow
            icon="pricetag"
            title={t(sale ? 'sale.edit' : 'sale.mark')}
            onPress={() => navigate('SaleForm', { id })}
          />
          {countedFrom && (
            <MenuRow
              icon="trending-up"
              title={t('correction.add.correct')}
              detail={t('property.countedFrom', { date: dates.long(countedFrom) })}
              onPress={actions.countInPast}
            />
          )}
          {sale && !removedOn && (
            <MenuRow
              icon="archive"
              title={t('putAway.action')}
              detail={t('putAway.hint')}
              onPress={actions.putAway}
            />
          )}
          {removedOn && (
            <MenuRow icon="arrow-undo" title={t('putAway.restore')} onPress={actions.putBack} />
          )}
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
