import { StyleSheet } from 'react-native';
import type { Action } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { LiveText } from '../ui/SpokenText';
import { Tap } from '../ui/Tap';

interface StepperProps {
  title: string;
  previous: Action;
  next: Action;
  onTitlePress?: () => void;
}

/** A month or a year between two arrows. */
export function Stepper({ title, previous, next, onTitlePress }: StepperProps) {
  const words = (
    <LiveText look="heading" align="center" style={styles.title}>
      {title}
    </LiveText>
  );
  return (
    <Row style={styles.row}>
      <IconButton {...previous} kind="bare" icon="chevron-back" />
      {onTitlePress ? (
        <Tap label={title} onPress={onTitlePress}>
          {words}
        </Tap>
      ) : (
        words
      )}
      <IconButton {...next} kind="bare" icon="chevron-forward" />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' }, title: { minWidth: 140 } });
