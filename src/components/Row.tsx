import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles, type Tone } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { LockBadge } from './LockBadge';
import { Tappable, type TappableProps } from './Tappable';

export interface RowProps extends Pick<TappableProps, 'role' | 'aria-checked' | 'locked'> {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the chevron. */
  end?: ReactNode;
  onPress?(): void;
}

/** An unboxed row over a hairline. Its parent gives the gutter. */
export const Row = ({
  label,
  hint,
  icon,
  tone,
  end,
  onPress,
  ...tappable
}: RowProps): ReactElement => {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconDisc icon={icon} />}
      <View style={styles.words}>
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="detail" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      {tappable.locked && <LockBadge />}
      {end ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </>
  );
  return onPress ? (
    <Tappable
      {...tappable}
      label={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
}));
