import type { PriceIndex } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { AmountField } from '../../components/Form/AmountField';
import { SegmentField } from '../../components/Form/ChoiceFields';
import { FormScreen } from '../../components/Form/FormScreen';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Button } from '../../components/ui/Button';
import { Card, RowsCard } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Detail, Text } from '../../components/ui/Text';
import { useRenewal } from '../../hooks/property/useLeases';
import { usePropertyName } from '../../hooks/property/useProperties';
import { RENEWAL_MODES, useRenewalForm } from '../../hooks/property/useRenewalForm';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import type { RouteProps } from '../../navigation/routes';
import type { Renewal } from '../../services/property/leaseService';
import { Change } from '../portfolio/Change';
import { DecimalField } from '../portfolio/DecimalField';

function Form({ index, ...renewal }: Renewal & { index: PriceIndex }) {
  const { t } = useTranslation();
  const dates = useDates();
  const money = useMoney();
  const nameOf = usePropertyName();
  const { form, month, cap, rentMinor, mostMinor, newMinor, ...entry } = useRenewalForm(
    renewal,
    index
  );
  const { control } = form;
  const { title, propertyId } = renewal.bill;
  const percent = money.percent(cap.percent, 100, { places: 2 });
  const isOver = mostMinor !== undefined && newMinor !== undefined && newMinor > mostMinor;

  return (
    <FormScreen
      title={t('renewal.title')}
      form={form}
      warning={
        isOver && (
          <Notice tone="warning" text={t('renewal.over', { amount: money.lira(mostMinor) })} />
        )
      }
    >
      {cap.exact ? (
        <Card accessible>
          <Row spread>
            <Text look="heading">{t('renewal.cap')}</Text>
            <Text look="figure">{percent}</Text>
          </Row>
          <Detail>{t('renewal.capSource', { month: dates.month(cap.period) })}</Detail>
        </Card>
      ) : (
        <Notice
          tone="warning"
          icon="time"
          text={t('renewal.capUnknown', {
            needed: dates.month(cap.needed),
            month: dates.month(cap.period),
            percent,
          })}
        />
      )}
      {rentMinor !== null && (
        <SegmentField
          control={control}
          name="mode"
          label={t('valuation.mode')}
          options={RENEWAL_MODES.map(value => ({ value, label: t(`renewal.modes.${value}`) }))}
          onChanged={() => form.clearErrors()}
        />
      )}
      {entry.byPercent ? (
        <DecimalField
          control={control}
          name="percent"
          label={t('renewal.rise')}
          problem={entry.percentProblem}
        />
      ) : (
        <AmountField control={control} name="amount" label={t('lease.rent')} />
      )}
      <RowsCard>
        <ListRow
          title={t('renewal.before')}
          detail={nameOf(propertyId) ?? title}
          value={<Amount minor={rentMinor ?? undefined} colour="muted" />}
        />
        <ListRow
          title={t('renewal.after')}
          detail={t('renewal.from', { month: dates.month(month) })}
          value={
            <>
              <Amount look="figure" minor={newMinor} />
              {!entry.byPercent && rentMinor && newMinor ? (
                <Change from={rentMinor} to={newMinor} />
              ) : null}
            </>
          }
        />
      </RowsCard>
      <Button kind="plain" label={t('renewal.keep')} onPress={entry.keepRent} />
      <Detail align="center">{t('renewal.notAdvice')}</Detail>
    </FormScreen>
  );
}

export function RenewalFormScreen({ route }: RouteProps<'RenewalForm'>) {
  const { t } = useTranslation();
  return (
    <LoadedRecord title={t('renewal.title')} live={useRenewal(route.params?.billId)}>
      {renewal => <Form {...renewal} />}
    </LoadedRecord>
  );
}
