import type { PropsWithChildren } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { Mark } from '../Mark/Mark';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { FieldScroll } from './PageScroll';

interface BarePageProps extends PropsWithChildren {
  title: string;
  text?: string;
}

/** The frame of what stands before the routes, such as sign-in and the lock. */
export function BarePage({ title, text, children }: BarePageProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <FieldScroll>
        <Stack gap="l" style={styles.content}>
          <Stack gap="s" style={styles.top}>
            <Mark />
            <Text role="heading" look="title" align="center">
              {title}
            </Text>
            {text ? (
              <Text colour="muted" align="center">
                {text}
              </Text>
            ) : null}
          </Stack>
          {children}
        </Stack>
      </FieldScroll>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.s },
  top: { alignItems: 'center' },
}));
