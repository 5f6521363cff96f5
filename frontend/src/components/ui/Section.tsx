import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import type { Action } from './Button';
import { Row, Stack } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A figure at the heading's far end. */
  aside?: ReactNode;
  link?: Action;
}

export function Section({ title, aside, link, children }: SectionProps) {
  return (
    <Stack gap="s">
      <Row spread style={styles.heading}>
        <Text role="heading" look="heading" style={styles.title}>
          {title}
        </Text>
        {aside}
        {link && (
          <Tap label={`${title}: ${link.label}`} onPress={link.onPress} style={styles.link}>
            <Text colour="secondary" align="right">
              {link.label}
            </Text>
          </Tap>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2, paddingTop: space.xs },
  title: { flexShrink: 1 },
  link: { marginVertical: -space.m },
});
