import { currentShare, type Day } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { AmountField } from '../../components/Form/AmountField';
import { SegmentField } from '../../components/Form/ChoiceFields';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { extentOf, useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import type { ShownProperty } from '../../hooks/portfolio/usePortfolio';
import { useValuationForm, VALUATION_MODES } from '../../hooks/portfolio/useValuationForm';
import { useDates } from '../../hooks/useDates';
import type { RouteProps } from '../../navigation/routes';
import { Change } from './Change';
import { DecimalField } from './DecimalField';
import { LoadedProperty } from './LoadedProperty';

function Form({ property, day }: { property: ShownProperty; day?: Day }) {
  const { t } = useTranslation();
  const dates = useDates();
  const words = useHoldingWords();
  const { form, corrected, compared, valueMinor, ...entry } = useValuationForm(property, day);
  const { control } = form;
  const share = currentShare(property);

  return (
    <FormScreen
      title={t(corrected ? 'valuation.edit' : 'valuation.add')}
      form={form}
      onDelete={entry.remove}
    >
      <SegmentField
        control={control}
        name="mode"
        label={t('valuation.mode')}
        options={VALUATION_MODES.map(value => ({ value, label: t(`valuation.modes.${value}`) }))}
        onChanged={() => form.clearErrors()}
      />
      {entry.byPercent ? (
        <DecimalField
          control={control}
          name="percent"
          label={t('valuation.percent')}
          problem={entry.percentProblem}
          autoFocus
        />
      ) : (
        <AmountField
          control={control}
          name="amount"
          label={t(`property.${extentOf(share)}.estimate`)}
          autoFocus={!corrected}
        />
      )}
      <RowsCard>
        {compared && (
          <ListRow
            title={t(
              compared.type === 'purchase'
                ? `property.${extentOf(share)}.purchasePrice`
                : 'valuation.compared'
            )}
            detail={compared.date ? dates.long(compared.date) : undefined}
            value={<Amount minor={compared.valueMinor} colour="muted" />}
          />
        )}
        <ListRow
          title={t('valuation.newValue')}
          detail={words.shareValue(valueMinor, share) ?? property.name}
          value={
            <>
              <Amount minor={valueMinor} />
              {compared && valueMinor !== undefined && (
                <Change from={compared.valueMinor} to={valueMinor} />
              )}
            </>
          }
        />
      </RowsCard>
      <DateField
        control={control}
        name="date"
        label={t('valuation.date')}
        shortcuts={[0]}
        latest={dates.today}
      />
      {entry.replaces && <Notice tone="warning" text={t('valuation.replaces')} />}
      {entry.backdated && <Notice text={t('valuation.backdated')} />}
    </FormScreen>
  );
}

export const ValuationFormScreen = ({ route }: RouteProps<'ValuationForm'>) => (
  <LoadedProperty id={route.params?.id}>
    {property => <Form property={property} day={route.params?.date} />}
  </LoadedProperty>
);
