import { StyleSheet } from 'react-native';
import type { Tone } from '../../styles/palette';
import { space } from '../../styles/tokens';
import { type Action, Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconCircle, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface EmptyStateProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  action?: Action;
}

/** An icon, one sentence and the button that helps. */
export function EmptyState({ icon, text, tone, action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconCircle name={icon} tone={tone} size={64} />
      <Text align="center">{text}</Text>
      {action && <Button kind="outline" {...action} style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.m, padding: space.xl },
  button: { paddingHorizontal: space.xl, maxWidth: '100%' },
});
