import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import type { IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the whole group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text
              look={selected ? 'strong' : 'body'}
              colour={selected ? 'onAccent' : 'text'}
              align="center"
            >
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: palette.surface },
  // The inset is a border, so that the whole height of the track takes the tap.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    borderWidth: space.xs,
    borderColor: palette.surface,
    borderRadius: radius.control,
    paddingVertical: space.s,
  },
  selected: { backgroundColor: palette.accent },
}));
