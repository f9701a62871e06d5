import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, type Tone, usePalette } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LockBadge } from './LockBadge';
import { Tappable } from './Tappable';

type Kind = 'main' | 'buy' | 'outline' | 'text' | 'danger';

interface Props {
  label: string;
  onPress(): void;
  /** For screen readers, where the label alone is unclear. */
  spokenLabel?: string;
  kind?: Kind;
  size?: 'compact' | 'regular' | 'large';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  locked?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_TONES: Record<Kind, Tone> = {
  main: 'onMain',
  buy: 'onAccent',
  outline: 'text',
  text: 'accentText',
  danger: 'error',
};
const LABEL_VARIANTS = { compact: 'bodyStrong', regular: 'title', large: 'section' } as const;

export const PillButton = ({
  label,
  onPress,
  spokenLabel,
  kind = 'main',
  size = 'regular',
  icon,
  busy,
  disabled,
  locked,
  style,
}: Props): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[kind];
  return (
    <Tappable
      label={spokenLabel ?? label}
      locked={locked}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.pill, styles[size], styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={size === 'large' ? 28 : 20} tone={tone} />}
          <AppText variant={LABEL_VARIANTS[size]} tone={tone} centered style={styles.label}>
            {label}
          </AppText>
          {locked && <LockBadge />}
        </>
      )}
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  compact: { paddingHorizontal: 14 },
  regular: { minHeight: 50, paddingHorizontal: space.xl },
  large: { minHeight: 68, paddingHorizontal: space.xl },
  main: { backgroundColor: colors.main },
  buy: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: space.sm },
  danger: { borderWidth: 1, borderColor: colors.error },
}));
