import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { space, themedStyles } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { navigateToStop, selectUnvisitedStops } from '../../store/plan';

/** In points at font scale 1. */
const MIN_WIDTH_FOR_TWO_LABELS = 360;

export const RouteFooter = ({ date }: { date: string }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const nextStop = useAppSelector(state => selectUnvisitedStops(state, date).at(0));

  if (!nextStop) {
    return (
      <View style={styles.footer}>
        <PillButton
          icon="flag-checkered"
          label={t('route.finished.action')}
          onPress={() => navigation.navigate('Hunts')}
          style={styles.mainButton}
        />
      </View>
    );
  }

  const drivingProps = {
    icon: 'steering',
    label: t('route.driving.title'),
    onPress: () => navigation.navigate('Driving', { date }),
  } as const;
  return (
    <View style={styles.footer}>
      {width / fontScale >= MIN_WIDTH_FOR_TWO_LABELS ? (
        <PillButton kind="outline" size="compact" {...drivingProps} />
      ) : (
        <IconButton {...drivingProps} style={styles.iconButton} />
      )}
      <PillButton
        icon="navigation-variant"
        label={t('route.navigateNext')}
        onPress={() => dispatch(navigateToStop(date, nextStop.sale))}
        style={styles.mainButton}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  mainButton: { flex: 1 },
  iconButton: { minWidth: 50, borderWidth: 1, borderColor: colors.outline },
}));
