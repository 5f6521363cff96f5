import { sumOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { Button } from '../../components/ui/Button';
import { Row, Stack } from '../../components/ui/Layout';
import { Detail, Text } from '../../components/ui/Text';
import { useCellWords } from '../../hooks/sync/useCellWords';
import { useClashActions } from '../../hooks/sync/useClashes';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { useRecordWords } from '../../hooks/useRecordWords';
import { joinDetails } from '../../i18n/joinDetails';
import type { ClashEntry } from '../../services/sync/clashService';

interface ChoiceProps {
  label: string;
  lines: string[];
  onUse?: () => void;
}

function Choice({ label, lines, onUse }: ChoiceProps) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <View accessible style={styles.words}>
        <Detail>{label}</Detail>
        {lines.map(line => (
          <Text key={line} look="strong">
            {line}
          </Text>
        ))}
      </View>
      {onUse && <Button kind="outline" label={t('clashes.use')} onPress={onUse} />}
    </Row>
  );
}

export function ClashCard({ entry }: { entry: ClashEntry }) {
  const { t } = useTranslation();
  const { lira } = useMoney();
  const dates = useDates();
  const wordRecord = useRecordWords();
  const { label, value } = useCellWords();
  const { takeLoser, keepOnlyPayment, dismiss } = useClashActions();
  const { kind, id, data: lost, cells, payments } = entry;
  const kept = entry.current?.data ?? null;
  const named = kept ?? lost;
  if (!named) return null;
  const { icon, title, detail } = wordRecord({ kind, id, data: named });

  function linesOf(data: ClashEntry['data']) {
    if (!data) return [t('clashes.deleted')];
    const lines = cells.map(cell => `${label(cell)}: ${value(kind, data, cell)}`);
    return lines.length > 0 ? lines : [t('clashes.notDeleted')];
  }

  return (
    <ActionCard
      {...{ icon, title, detail }}
      action={{ label: t('clashes.dismiss'), onPress: () => dismiss([entry]) }}
    >
      {entry.overpaid ? (
        <Stack gap="m">
          <Text look="detail">
            {t('clashes.overpaid', { amount: lira(sumOf(payments, row => row.amountMinor)) })}
          </Text>
          {payments.map(payment => (
            <Choice
              key={payment.id}
              label={joinDetails(t('clashes.payment'), dates.short(payment.date))}
              lines={[lira(payment.amountMinor)]}
              onUse={() => keepOnlyPayment(entry, payment.id, title)}
            />
          ))}
        </Stack>
      ) : (
        <Stack gap="m">
          <Choice label={t('clashes.kept')} lines={linesOf(kept)} />
          <Choice
            label={t('clashes.lost')}
            lines={linesOf(lost)}
            onUse={() => takeLoser(entry, title)}
          />
        </Stack>
      )}
    </ActionCard>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
