import { YIELD_MONTHS } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Row, Stack } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Section } from '../../components/ui/Section';
import { Detail, Text } from '../../components/ui/Text';
import { useYields } from '../../hooks/property/useProperties';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../i18n/joinDetails';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { colourOfChange } from '../portfolio/Change';

/** The net yield of each property that has earned or cost anything, best first. */
export function YieldComparison() {
  const { t } = useTranslation();
  const money = useMoney();
  const palette = usePalette();
  const yields = useYields().data ?? [];
  const [best] = yields;
  if (!best) return null;

  return (
    <View style={styles.section}>
      <Section title={t('earnings.netYield')} aside={<Detail>{t('earnings.lastYear')}</Detail>}>
        <Card>
          <Stack gap="l">
            {yields.map(({ id, name, netMinor, valueMinor, monthCount, ratio }) => (
              <Stack key={id} gap="xs" accessible>
                <Row spread>
                  <Text look="strong" style={styles.name}>
                    {name}
                  </Text>
                  <Text look="strong" colour={colourOfChange(netMinor)}>
                    {money.percent(netMinor, valueMinor)}
                  </Text>
                </Row>
                {yields.length > 1 && ratio > 0 && (
                  <ProgressBar part={ratio} whole={best.ratio} fill={palette.income} />
                )}
                <Detail>
                  {joinDetails(
                    t('earnings.net', { amount: money.lira(netMinor) }),
                    monthCount < YIELD_MONTHS && t('earnings.onRecord', { count: monthCount })
                  )}
                </Detail>
              </Stack>
            ))}
          </Stack>
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.m }, name: { flexShrink: 1 } });
