import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import { RowsCard } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface ActionCardProps extends PropsWithChildren<ListRowProps> {
  action?: ButtonProps;
}

/** A card for one template, goal or reminder, with its one action along the foot. */
export function ActionCard({ action, children, ...row }: ActionCardProps) {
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
        {action && <Button kind="plain" {...action} />}
      </RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: space.m, paddingBottom: space.m } });
