import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text look="tiny" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.s, paddingVertical: 1, borderRadius: radius.round },
});
