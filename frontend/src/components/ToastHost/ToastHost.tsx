import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { guardLastTap } from '../../stores/tapGuard';
import { putToastAside, type ToastContent } from '../../stores/toast';
import { themedStyles } from '../../styles/theme';
import { radius, size, space } from '../../styles/tokens';
import { Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { TapGuard } from './TapGuard';

function ToastBody({ text, actions = [] }: ToastContent) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.toast}>
      <Text colour="page" style={styles.text}>
        {text}
      </Text>
      <Row gap="l">
        {actions.map(({ label, onPress }) => (
          <Tap
            key={label}
            label={label}
            onPress={() => {
              guardLastTap();
              putToastAside();
              onPress();
            }}
          >
            <Text look="strong" colour="page" style={styles.action}>
              {label}
            </Text>
          </Tap>
        ))}
      </Row>
    </View>
  );
}

const config = {
  plain: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastBody {...props} />,
};

export function ToastHost() {
  // The library itself avoids the keyboard only on iOS.
  const keyboard = useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));
  const aboveTabBar = Math.max(keyboard, useSafeAreaInsets().bottom) + size.tabBar + space.xl;
  return (
    <>
      <Toast
        config={config}
        type="plain"
        position="bottom"
        bottomOffset={aboveTabBar}
        avoidKeyboard={false}
      />
      <TapGuard />
    </>
  );
}

const useStyles = themedStyles(palette => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.l,
    marginHorizontal: space.l,
    paddingHorizontal: space.l,
    borderRadius: radius.control,
    backgroundColor: palette.text,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: space.m },
  action: { textDecorationLine: 'underline' },
}));
