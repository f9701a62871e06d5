import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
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
  /** Whether screen readers announce it when it appears. Defaults to true for errors. */
  announce?: boolean;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export const Banner = ({
  icon,
  title,
  text,
  look = 'note',
  announce = look === 'error',
  action,
  style,
}: BannerProps): ReactElement => {
  const styles = useStyles();
  useAnnouncement(announce ? title ?? text : undefined);
  return (
    <View role={look === 'error' ? 'alert' : 'status'} style={[styles.banner, styles[look], style]}>
      <Icon name={icon} size={20} tone={look === 'error' ? 'error' : 'accentText'} />
      <View style={styles.content}>
        <View style={styles.message}>
          {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
          <AppText variant="detail">{text}</AppText>
        </View>
        {action && <PillButton kind="text" size="compact" {...action} style={styles.action} />}
      </View>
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
  // The action wraps below the message when less than `flexBasis` is left beside it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: space.xs,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2, paddingVertical: space.sm },
  action: { paddingHorizontal: 0 },
  note: { backgroundColor: colors.accentTint },
  error: { backgroundColor: colors.errorTint },
  floating: { backgroundColor: colors.page, boxShadow: FLOATING_SHADOW },
}));
