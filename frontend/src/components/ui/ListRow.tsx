import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../styles/palette';
import { space } from '../../styles/tokens';
import { Icon, IconCircle, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Detail, Text } from './Text';

export interface ListRowProps extends Partial<Omit<TapProps, 'children' | 'style'>> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** An amount, a pill or both. It drops under the title where the row is too narrow. */
  value?: ReactNode;
  /** A mark at the very end, inside the tap target. */
  mark?: ReactNode;
  /** A second control beside the row. */
  control?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  value,
  mark,
  control,
  label = null,
  ...tap
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconCircle name={icon} tone={tone} />}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text look="strong" numberOfLines={3}>
            {title}
          </Text>
          {detail ? <Detail>{detail}</Detail> : null}
        </View>
        {value ? <View style={styles.value}>{value}</View> : null}
      </View>
      {mark}
    </>
  );
  const style = [styles.body, control ? styles.besideControl : null];
  return (
    <View style={styles.row}>
      {tap.onPress ? (
        <Tap {...tap} label={label} style={style}>
          {content}
        </Tap>
      ) : (
        <View accessible style={style}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

/** A row that leads somewhere. */
export const MenuRow = (props: ListRowProps) => (
  <ListRow {...props} mark={<Icon name="chevron-forward" colour="muted" size={18} />} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
  besideControl: { paddingRight: space.s },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  value: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
  control: { paddingRight: space.s },
});
