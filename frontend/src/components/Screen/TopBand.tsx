import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../styles/theme';
import { size, space } from '../../styles/tokens';
import { Row, Stack } from '../ui/Layout';
import { Detail, Text } from '../ui/Text';

export interface TopBandProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Round icon buttons at the far end. */
  actions?: ReactNode;
}

export function TopBand({ title, subtitle, leading, actions }: TopBandProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.band, { paddingTop: top + space.m }]}>
      {leading}
      <Stack grow style={styles.words}>
        <Text role="heading" look="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Detail>{subtitle}</Detail> : null}
      </Stack>
      {actions}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  band: { paddingHorizontal: space.l, paddingBottom: space.m, backgroundColor: palette.band },
  words: { minHeight: size.touch + 2, justifyContent: 'center', paddingLeft: 2 },
}));
