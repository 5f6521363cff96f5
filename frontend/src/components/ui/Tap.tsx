import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { noteTap } from '../../stores/tapGuard';
import { size } from '../../styles/tokens';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. `null` lets the words inside speak. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be tapped: it has a role and a name, fits a thumb and shows the press. */
export function Tap({ label, role = 'button', style, onPress, ...props }: TapProps) {
  return (
    <Pressable
      {...props}
      onPress={event => {
        noteTap(event);
        onPress?.(event);
      }}
      role={role}
      aria-label={label ?? undefined}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
