import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { radius, themedStyles } from '../libs/theme';

export const UncroppedPhoto = ({ url, label }: { url: string; label: string }): ReactElement => (
  <Image
    source={{ uri: url }}
    accessible
    aria-label={label}
    resizeMode="contain"
    style={useStyles().photo}
  />
);

const useStyles = themedStyles(colors => ({
  photo: { aspectRatio: 4 / 3, borderRadius: radius.card, backgroundColor: colors.card },
}));
