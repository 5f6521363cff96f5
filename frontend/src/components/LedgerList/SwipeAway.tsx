import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { themedStyles } from '../../styles/theme';
import { Icon } from '../ui/Icon';

const REVEAL_WIDTH = 120;

function Strip() {
  return (
    <View style={useStyles().strip}>
      <Icon name="trash" colour="surface" />
    </View>
  );
}

const renderStrip = () => <Strip />;

interface SwipeAwayProps {
  onSwiped: () => void;
  /** A mouse that ends its drag on the row also clicks it, so the row is told to ignore that. */
  children: (dragging: boolean) => ReactNode;
}

/** Swiping left past most of the red strip calls `onSwiped`. */
export function SwipeAway({ onSwiped, children }: SwipeAwayProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [dragging, setDragging] = useState(false);

  // The list reuses this for other rows, and a new callback would rebuild the gesture each time.
  const latest = useRef(onSwiped);
  useEffect(() => {
    latest.current = onSwiped;
  });
  const [handlers] = useState(() => ({
    onSwipeableOpenStartDrag: () => setDragging(true),
    onSwipeableClose: () => setDragging(false),
    onSwipeableWillOpen() {
      latest.current();
      swipeable.current?.close();
    },
  }));

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={REVEAL_WIDTH * 0.75}
      overshootRight={false}
      renderRightActions={renderStrip}
      {...handlers}
    >
      <View style={styles.face}>{children(dragging)}</View>
    </Swipeable>
  );
}

const useStyles = themedStyles(palette => ({
  face: { backgroundColor: palette.surface },
  strip: {
    width: REVEAL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.expense,
  },
}));
