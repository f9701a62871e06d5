import { type ReactElement, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../libs/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  url: string | undefined;
  /** Without one, screen readers skip the photo. */
  label?: string;
  /** Shown while the photo loads, and where there is none. */
  icon?: IconName;
  style: StyleProp<ViewStyle>;
}

export const Photo = ({ url, label, icon = 'image-outline', style }: Props): ReactElement => {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      <Icon name={icon} size={36} tone="accentText" />
      {url !== undefined && url !== failedUrl && (
        <Image
          source={{ uri: url }}
          accessible={!!label}
          aria-label={label}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
}));
