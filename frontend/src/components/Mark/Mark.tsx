import { Image, StyleSheet } from 'react-native';
import mark from '../../../assets/favicon.png';

export const Mark = () => <Image source={mark} aria-hidden style={styles.mark} />;

const styles = StyleSheet.create({ mark: { width: 72, height: 72 } });
