import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack, useIsTab } from '../../hooks/useNavigate';
import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { IconButton } from '../ui/IconButton';
import { FieldScroll, PageScroll } from './PageScroll';
import { TopBand, type TopBandProps } from './TopBand';

export interface ScreenProps extends PropsWithChildren<TopBandProps> {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set where the child is a list that scrolls by itself. */
  ownScroll?: boolean;
}

/** The frame of every route: the band, a way back, the page and its footer. */
export function Screen({ footer, ownScroll = false, children, ...band }: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const isTab = useIsTab();
  const { bottom } = useSafeAreaInsets();
  const inset = isTab ? 0 : bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  // A list gives up room to the keyboard. A page keeps its size, and scrolls its field into view.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={ownScroll && !isTab}
      keyboardVerticalOffset={-inset}
      style={styles.page}
    >
      <TopBand
        leading={
          !isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        }
        {...band}
      />
      <View style={[styles.page, { paddingBottom: inset }]}>
        {ownScroll ? (
          children
        ) : isTab ? (
          <PageScroll>{children}</PageScroll>
        ) : (
          <FieldScroll covered={footerHeight}>{children}</FieldScroll>
        )}
        {footer ? (
          <KeyboardStickyView
            enabled={!ownScroll}
            offset={{ opened: inset }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, isTab && styles.abovePlus]}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.l,
    backgroundColor: palette.page,
  },
  abovePlus: { paddingBottom: space.xl + space.xs },
}));
