import { writePercent } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Detail, Text } from '../../components/ui/Text';
import type { Progress } from '../../hooks/export/useLongWork';
import { usePalette } from '../../styles/theme';

export function WorkProgress({ job, done }: Progress) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (done === undefined) return null;

  const label = t(`dataExport.working.${job}`);
  return (
    <Card>
      <Row spread>
        <Text look="strong">{label}</Text>
        <Detail>{writePercent(done, 1, { places: 0 })}</Detail>
      </Row>
      <ProgressBar label={label} part={done} whole={1} fill={palette.accent} />
    </Card>
  );
}
