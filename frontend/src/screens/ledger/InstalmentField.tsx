import { instalmentAmounts, MAX_INSTALMENTS, MIN_INSTALMENTS, parseAmount } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { grid, GridCell } from '../../components/Calendar/GridCell';
import { Sheet } from '../../components/Sheet/Sheet';
import { Card, RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Detail } from '../../components/ui/Text';
import type { TransactionForm } from '../../hooks/ledger/useTransactionForm';
import { useMoney } from '../../hooks/useMoney';
import { useSheet } from '../../hooks/useSheet';

const COUNTS = Array.from({ length: MAX_INSTALMENTS }, (_, index) => index + 1);

export function InstalmentField({ form: { control, setValue } }: { form: TransactionForm }) {
  const { t } = useTranslation();
  const money = useMoney();
  const sheet = useSheet();
  const [chosen, typed] = useWatch({ control, name: ['instalments', 'amountMinor'] });
  const total = parseAmount(typed).value;
  const nameOf = (count: number) =>
    count < MIN_INSTALMENTS ? t('instalments.single') : t('instalments.count', { count });

  function split(totalMinor: number) {
    const { first, each } = instalmentAmounts(totalMinor, chosen);
    return first === each
      ? `${chosen} × ${money.lira(each)}`
      : `${money.lira(first)} + ${chosen - 1} × ${money.lira(each)}`;
  }

  return (
    <>
      <RowsCard>
        <MenuRow
          title={t('instalments.label')}
          detail={total && chosen > 1 ? split(total) : undefined}
          value={<Detail>{nameOf(chosen)}</Detail>}
          onPress={sheet.open}
        />
      </RowsCard>
      {sheet.isOpen && (
        <Sheet title={t('instalments.label')} onClose={sheet.close}>
          <Detail>{t('instalments.hint')}</Detail>
          <Card>
            <View style={grid}>
              {COUNTS.map(count => (
                <GridCell
                  key={count}
                  columns={count === 1 ? 1 : 5}
                  text={count === 1 ? nameOf(count) : String(count)}
                  label={nameOf(count)}
                  selected={count === chosen}
                  onPress={() => {
                    setValue('instalments', count, { shouldDirty: true });
                    sheet.close();
                  }}
                />
              ))}
            </View>
          </Card>
        </Sheet>
      )}
    </>
  );
}
