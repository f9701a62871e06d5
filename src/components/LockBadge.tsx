import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, themedStyles } from '../libs/theme';
import { Icon } from './Icon';

export const LockBadge = ({ style }: { style?: StyleProp<ViewStyle> }): ReactElement => (
  <View style={[useStyles().badge, style]}>
    <Icon name="lock" size={12} tone="onAccent" />
  </View>
);

const useStyles = themedStyles(colors => ({
  badge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
