import type { Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStar } from '../libs/hooks/useStar';
import { IconButton } from './IconButton';

interface Props {
  sale: Sale;
  style?: StyleProp<ViewStyle>;
}

export const StarButton = ({ sale, style }: Props): ReactElement => {
  const { starred, label, toggle } = useStar(sale);
  return (
    <IconButton
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'accent' : 'text'}
      label={label}
      onPress={toggle}
      style={style}
    />
  );
};
