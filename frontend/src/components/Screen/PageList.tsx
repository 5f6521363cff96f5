import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { pageMargins } from './PageScroll';

/** Otherwise a row added at the top would push the list's own heading out of sight. */
const FROM_THE_TOP = { disabled: true };

/** About two rows. FlashList draws further ahead by itself while the list is flung. */
const DRAW_AHEAD = 125;

/** A long list that is the page. Its `Screen` takes `ownScroll`. */
export const PageList = <Item,>(props: FlashListProps<Item>) => (
  <FlashList
    contentContainerStyle={pageMargins}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={FROM_THE_TOP}
    onEndReachedThreshold={1}
    drawDistance={DRAW_AHEAD}
    {...props}
  />
);
