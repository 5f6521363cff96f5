import { Toggle } from '@ui-kitten/components';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch. The toggle only draws its state. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      role="switch"
      label={row.title}
      aria-checked={on}
      onPress={() => onChange(!on)}
      mark={
        <View aria-hidden style={styles.drawing}>
          <Toggle checked={on} focusable={false} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
