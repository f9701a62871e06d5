import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../libs/theme';

/** Keeps the clock and battery readable, whatever layer lies under them. */
export const StatusBarBacking = (): ReactElement => (
  <View style={[useStyles().backing, { height: useSafeAreaInsets().top }]} />
);

const useStyles = themedStyles(colors => ({
  backing: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.92,
    backgroundColor: colors.page,
  },
}));
