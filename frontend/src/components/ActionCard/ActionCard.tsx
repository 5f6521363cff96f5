import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import { type Action, Button, type ButtonProps } from '../ui/Button';
import { RowsCard } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface ActionCardProps extends PropsWithChildren<ListRowProps> {
  action?: ButtonProps;
  /** They share one line above the main action. */
  minorActions?: Action[];
}

/** A card for one template, goal or reminder, with its actions along the foot. */
export function ActionCard({ action, minorActions, children, ...row }: ActionCardProps) {
  return (
    <View role="group" aria-label={row.title}>
      <RowsCard>
        <View>
          <ListRow {...row} />
          {children ? (
            <Stack gap="s" style={styles.body}>
              {children}
            </Stack>
          ) : null}
        </View>
        {minorActions && (
          <Row wrap style={styles.minorLine}>
            {minorActions.map(minor => (
              <Button key={minor.label} kind="quiet" style={styles.minor} {...minor} />
            ))}
          </Row>
        )}
        {action && <Button kind="plain" {...action} />}
      </RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.m, paddingBottom: space.m },
  minorLine: { gap: 0 },
  minor: { flexGrow: 1, flexBasis: '50%' },
});
