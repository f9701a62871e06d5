import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../libs/theme';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'label' | 'hint' | 'icon' | 'locked'> {
  on: boolean;
  onChange(on: boolean): void;
}

/** Drawn, because the system's switch would slide on before a lock could refuse it. */
export const SwitchRow = ({ on, onChange, ...row }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      end={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
};

const useStyles = themedStyles(colors => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onScrim },
}));
