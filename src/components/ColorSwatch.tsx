import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, swatchOf, themedStyles } from '../libs/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  color: number;
  icon?: IconName;
}

export const ColorSwatch = ({ color, icon }: Props): ReactElement => {
  const { fill, ink } = swatchOf(color);
  return (
    <View style={[useStyles().swatch, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.outline,
  },
}));
