import { StyleSheet, TextInput } from 'react-native';

export interface KeyboardDigitsProps {
  value: string;
  onChange: (digits: string) => void;
}

/** Takes digits from a physical keyboard, which a phone hands only to a focused field. */
export const KeyboardDigits = ({ value, onChange }: KeyboardDigitsProps) => (
  <TextInput
    aria-hidden
    autoFocus
    secureTextEntry
    autoComplete="off"
    showSoftInputOnFocus={false}
    value={value}
    onChangeText={text => onChange(text.replace(/\D/g, ''))}
    style={styles.unseen}
  />
);

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
