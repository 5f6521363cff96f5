import { useMoney } from '../../hooks/useMoney';
import { usePalette } from '../../styles/theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Detail, Text } from '../ui/Text';

/** Long work, with `done` running from 0 to 1. */
export function ProgressCard({ label, done }: { label: string; done: number }) {
  const { percent } = useMoney();
  const palette = usePalette();
  return (
    <Card>
      <Row spread>
        <Text look="strong">{label}</Text>
        <Detail>{percent(done, 1, { places: 0 })}</Detail>
      </Row>
      <ProgressBar label={label} part={done} whole={1} fill={palette.accent} />
    </Card>
  );
}
