import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LockBadge } from './LockBadge';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress(): void;
  spokenLabel?: string;
  icon?: IconName;
  /** Makes the chip one of a set of choices. */
  selected?: boolean;
  locked?: boolean;
}

export const Chip = ({
  label,
  onPress,
  spokenLabel,
  icon,
  selected,
  locked,
}: Props): ReactElement => {
  const styles = useStyles();
  const tone = selected ? 'onMain' : 'text';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      label={spokenLabel ?? label}
      locked={locked}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="detailStrong" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {locked && <LockBadge />}
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.main },
  label: { maxWidth: 200 },
}));
