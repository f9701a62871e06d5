import type { Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { FLOATING_SHADOW, radius, space, themedStyles } from '../../libs/theme';
import { useAppDispatch } from '../../store/hooks';
import { checkOff, navigateToStop } from '../../store/plan';
import { useTimedFlag } from './useTimedFlag';

/** Without this debounce, a double tap would also check off the following stop. */
const CHECK_OFF_DEBOUNCE_MS = 1_000;

interface Props {
  date: string;
  sale: Sale;
}

export const DrivingButtons = ({ date, sale }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isDebouncing, setDebouncing] = useTimedFlag(CHECK_OFF_DEBOUNCE_MS);

  const checkOffStop = (): void => {
    setDebouncing(true);
    void dispatch(checkOff(date, sale));
  };

  return (
    <View style={styles.row}>
      <Tappable
        label={t('route.driving.checkOff')}
        disabled={isDebouncing}
        onPress={checkOffStop}
        style={[styles.button, styles.checkOff]}
      >
        <Icon name="check-bold" size={36} tone="onAccent" />
        <AppText variant="section" tone="onAccent" centered maxFontSizeMultiplier={1.2}>
          {t('route.driving.checkOff')}
        </AppText>
      </Tappable>
      <Tappable
        label={t('route.navigateNext')}
        onPress={() => dispatch(navigateToStop(date, sale))}
        style={[styles.button, styles.navigate]}
      >
        <Icon name="navigation-variant" size={36} tone="onMain" />
        <AppText variant="section" tone="onMain" centered maxFontSizeMultiplier={1.2}>
          {t('route.navigateNext')}
        </AppText>
      </Tappable>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', gap: space.md },
  button: {
    flex: 1,
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  checkOff: { backgroundColor: colors.accent },
  navigate: { backgroundColor: colors.main },
}));
