import { Chip } from './Chip';
import { Row } from './Layout';
import { Section } from './Section';
import type { ChoiceProps } from './Segments';

/** For more options than segments have room for. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Section title={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Section>
  );
}
