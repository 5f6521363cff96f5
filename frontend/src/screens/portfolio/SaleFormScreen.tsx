import { currentShare } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Detail } from '../../components/ui/Text';
import { extentOf, useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import type { ShownProperty } from '../../hooks/portfolio/usePortfolio';
import { useSaleForm } from '../../hooks/portfolio/useSaleForm';
import { useToday } from '../../hooks/useDates';
import type { RouteProps } from '../../navigation/routes';
import { LoadedProperty } from './LoadedProperty';

function Form({ property }: { property: ShownProperty }) {
  const { t } = useTranslation();
  const today = useToday();
  const words = useHoldingWords();
  const { form, valueMinor, cancelSale } = useSaleForm(property);
  const { sale } = property;
  const share = currentShare(property);
  return (
    <FormScreen title={t(sale ? 'sale.edit' : 'sale.mark')} form={form}>
      <AmountField
        control={form.control}
        name="valueMinor"
        label={t(`property.${extentOf(share)}.salePrice`)}
        aside={<Detail>{words.shareValue(valueMinor, share)}</Detail>}
        autoFocus={!sale}
      />
      <DateField control={form.control} name="date" label={t('sale.date')} latest={today} />
      <Notice text={t('sale.hint')} />
      {sale && <Button kind="danger" label={t('sale.cancel')} onPress={cancelSale} />}
    </FormScreen>
  );
}

export const SaleFormScreen = ({ route }: RouteProps<'SaleForm'>) => (
  <LoadedProperty id={route.params?.id}>{property => <Form property={property} />}</LoadedProperty>
);
