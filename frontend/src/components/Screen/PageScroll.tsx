import { ScrollView, type ScrollViewProps } from 'react-native';
import { space } from '../../styles/tokens';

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
