import { StyleSheet, View } from 'react-native';
import { useTapGuard } from '../../stores/tapGuard';
import { size } from '../../styles/tokens';

/** An invisible band over the place of the last tap, which takes the second half of a double tap. */
export function TapGuard() {
  const y = useTapGuard(guard => guard.guardedAt);
  if (y === null) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.band, { top: y - size.touch / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, height: size.touch, zIndex: 1 },
});
