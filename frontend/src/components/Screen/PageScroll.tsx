import type { PropsWithChildren } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size, space } from '../../styles/tokens';

/** A page's margins, which lists that scroll by themselves take too. The foot clears the plus. */
export const pageMargins = {
  paddingHorizontal: space.l,
  paddingTop: space.m,
  paddingBottom: space.xl + space.s,
};

const content = { ...pageMargins, flexGrow: 1, gap: space.m };

export const PageScroll = (props: ScrollViewProps) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={content} {...props} />
);

/** Keeps the field being typed in, and the line under it, above the keyboard and what rides on it. */
export const FieldScroll = ({ covered = 0, children }: PropsWithChildren<{ covered?: number }>) => (
  <KeyboardAwareScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={content}
    bottomOffset={covered + size.control + space.xl}
  >
    {children}
  </KeyboardAwareScrollView>
);
