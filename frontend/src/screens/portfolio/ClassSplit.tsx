import type { NetWorth } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { Doughnut, useSliceColour } from '../../components/Doughnut/Doughnut';
import { Card } from '../../components/ui/Card';
import { Row, Stack } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Section } from '../../components/ui/Section';
import { Detail, Text } from '../../components/ui/Text';
import { useMoney } from '../../hooks/useMoney';

export function ClassSplit({ worth: { classes, totalMinor } }: { worth: NetWorth }) {
  const { t } = useTranslation();
  const { percent } = useMoney();
  const colourAt = useSliceColour();
  const slices = classes
    .filter(({ valueMinor }) => valueMinor > 0n)
    .sort((a, b) => Number(b.valueMinor - a.valueMinor));
  if (slices.length === 0) return null;

  return (
    <Section title={t('netWorth.split')}>
      <Card>
        <Stack gap="l">
          <Doughnut
            values={slices.map(slice => Number(slice.valueMinor))}
            label={t('netWorth.title')}
            totalMinor={totalMinor}
          />
          {slices.map(({ assetClass, valueMinor }, place) => (
            <Stack key={assetClass} gap="xs" accessible>
              <Row spread>
                <Row>
                  <Text look="strong">{t(`assetClasses.${assetClass}`)}</Text>
                  <Detail>{percent(valueMinor, totalMinor)}</Detail>
                </Row>
                <Amount minor={valueMinor} />
              </Row>
              <ProgressBar
                part={Number(valueMinor)}
                whole={Number(totalMinor)}
                fill={colourAt(place)}
              />
            </Stack>
          ))}
        </Stack>
      </Card>
    </Section>
  );
}
