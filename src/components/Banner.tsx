import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { FLOATING_SHADOW, radius, space, themedStyles } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';

export interface BannerProps {
  icon: IconName;
  title?: string;
  text: string;
  /** `floating` goes over a map. */
  look?: 'note' | 'error' | 'floating';
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export const Banner = ({
  icon,
  title,
  text,
  look = 'note',
  action,
  style,
}: BannerProps): ReactElement => {
  const styles = useStyles();
  return (
    <View
      role={look === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, styles[look], style]}
    >
      <Icon name={icon} size={20} tone={look === 'error' ? 'error' : 'accentText'} />
      <View style={styles.words}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="detail">{text}</AppText>
      </View>
      {action && <PillButton kind="text" size="compact" {...action} style={styles.action} />}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2, paddingVertical: space.md },
  action: { maxWidth: '40%', marginRight: -space.xs },
  note: { backgroundColor: colors.accentTint },
  error: { backgroundColor: colors.errorTint },
  floating: { backgroundColor: colors.page, boxShadow: FLOATING_SHADOW },
}));
