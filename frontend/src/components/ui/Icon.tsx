import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { Colour, Tone } from '../../styles/palette';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { radius, size as sizes } from '../../styles/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  colour?: Colour;
  size?: number;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, colour = 'accent', size = 22 }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[colour]} aria-hidden />;
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  filled?: boolean;
  size?: number;
}

export function IconCircle({ name, tone = 'accent', filled, size = sizes.touch }: IconCircleProps) {
  const backgroundColor = usePalette()[filled ? tone : (`${tone}Tint` as const)];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} colour={filled ? 'onAccent' : tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
