import type { ReactElement } from 'react';
import { FLOATING_SHADOW, radius, themedStyles, type Tone } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { LockBadge } from './LockBadge';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  /** `floating` goes over a map, `onPhoto` over a photo. */
  look?: 'plain' | 'filled' | 'floating' | 'floatingOn' | 'onPhoto';
  tone?: Tone;
}

const TONES = {
  plain: 'text',
  filled: 'onMain',
  floating: 'text',
  floatingOn: 'onAccent',
  onPhoto: 'onScrim',
} as const;

export const IconButton = ({
  icon,
  look = 'plain',
  tone,
  style,
  ...tappable
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Tappable {...tappable} style={[styles.plain, styles[look], style]}>
      <Icon name={icon} tone={tone ?? TONES[look]} />
      {tappable.locked && <LockBadge style={styles.lock} />}
    </Tappable>
  );
};

const useStyles = themedStyles(colors => {
  const floating = { borderWidth: 1, borderColor: colors.outline, boxShadow: FLOATING_SHADOW };
  return {
    plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    filled: { backgroundColor: colors.main },
    floating: { ...floating, backgroundColor: colors.page },
    floatingOn: { ...floating, backgroundColor: colors.accent },
    onPhoto: { backgroundColor: colors.scrim },
    lock: { position: 'absolute', top: -4, right: -4 },
  };
});
