import { StyleSheet, View } from 'react-native';
import { useCovered } from '../../hooks/session/useLock';
import type { Tone } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { AlertText } from './SpokenText';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  income: 'checkmark-circle',
  warning: 'warning',
  expense: 'alert-circle',
};

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** A banner inside a page. In the `expense` tone it is an error, and is read out at once. */
export function Notice({ text, tone = 'accent', icon = ICONS[tone], action }: NoticeProps) {
  const palette = usePalette();
  const backgroundColor = tone === 'accent' ? palette.surface : palette[`${tone}Tint`];
  // Screens live on under the lock, and must not speak through it.
  const covered = useCovered();
  const Words = tone === 'expense' && !covered ? AlertText : Text;
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Row style={styles.message}>
        <Icon name={icon} colour={tone} size={20} />
        <Words look="detail" style={styles.text}>
          {text}
        </Words>
      </Row>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200, padding: space.m },
  text: { flex: 1 },
});
