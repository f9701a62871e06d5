import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../libs/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
}

export const IconDisc = ({ icon, size = 40 }: Props): ReactElement => (
  <View style={[useStyles().disc, { width: size, height: size }]}>
    <Icon name={icon} size={size / 2} tone="accentText" />
  </View>
);

const useStyles = themedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}));
