import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCovered } from '../../hooks/session/useLock';
import { useAction } from '../../hooks/useAction';
import { themedStyles } from '../../styles/theme';
import { radius, size, space, type } from '../../styles/tokens';
import type { Action } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { KeyboardDigits } from '../ui/KeyboardDigits';
import { Row, Stack } from '../ui/Layout';
import { LiveText } from '../ui/SpokenText';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ErrorText } from '../ui/TextBox';

const PIN_LENGTH = 6;

interface PinPadProps {
  prompt: string;
  error?: string;
  onEntered: (pin: string) => Promise<void>;
  /** The key to the left of 0. */
  extra?: Required<Action>;
}

export function PinPad({ prompt, error, onEntered, extra }: PinPadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { run } = useAction();
  const covered = useCovered();
  const [pin, setPin] = useState('');

  function enter(digits: string) {
    setPin(digits.length < PIN_LENGTH ? digits : '');
    if (digits.length === PIN_LENGTH) run(() => onEntered(digits));
  }

  const digitKey = (digit: string) => (
    <Tap
      key={digit}
      label={digit}
      onPress={() => enter(pin + digit)}
      style={[styles.key, styles.digit]}
    >
      <Text look="title">{digit}</Text>
    </Tap>
  );
  const iconKey = ({ icon, ...action }: Required<Action>) => (
    <Tap {...action} style={styles.key}>
      <Icon name={icon} size={28} />
    </Tap>
  );

  return (
    <Stack gap="s" style={styles.pad}>
      {!covered && <KeyboardDigits value={pin} onChange={enter} />}
      <LiveText look="strong" align="center">
        {prompt}
      </LiveText>
      <Row
        gap="m"
        accessible
        role="img"
        aria-label={t('lock.digitsEntered', { count: pin.length })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View key={place} style={[styles.dot, place < pin.length && styles.filled]} />
        ))}
      </Row>
      <View style={styles.error}>
        <ErrorText text={error} />
      </View>
      <Row wrap style={styles.keys}>
        {Array.from('123456789', digitKey)}
        {extra ? iconKey(extra) : <View style={styles.key} />}
        {digitKey('0')}
        {iconKey({
          label: t('lock.erase'),
          icon: 'backspace-outline',
          onPress: () => setPin(pin.slice(0, -1)),
        })}
      </Row>
    </Stack>
  );
}

const KEY_WIDTH = 80;

const useStyles = themedStyles(palette => ({
  pad: { alignItems: 'center' },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.accent,
  },
  filled: { backgroundColor: palette.accent },
  error: { minHeight: type.detail.lineHeight },
  keys: { width: KEY_WIDTH * 3 + space.s * 3, justifyContent: 'center' },
  key: { width: KEY_WIDTH, height: size.plus, alignItems: 'center', borderRadius: radius.card },
  digit: { backgroundColor: palette.surface },
}));
