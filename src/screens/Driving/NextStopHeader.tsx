import { dayOn, metersBetween, type Point } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { FLOATING_SHADOW, radius, space, themedStyles } from '../../libs/theme';
import { formatHours, formatMiles } from '../../libs/utils/format.utils';
import type { RouteStop } from '../../store/plan';

const MAX_FONT_SCALE = 1.3;

interface SummaryProps {
  date: string;
  stop: RouteStop;
  stopCount: number;
  position: Point | null;
}

const StopSummary = ({ date, stop, stopCount, position }: SummaryProps): ReactElement => {
  const { t } = useTranslation();
  const { sale, number } = stop;
  const day = dayOn(sale, date);
  const miles = position && formatMiles(metersBetween(position, sale));
  return (
    <>
      <AppText variant="title" tone="accentText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('route.driving.position', { number, total: stopCount })}
        {miles && ` · ${t('route.driving.distance', { miles })}`}
      </AppText>
      <AppText
        variant="headline"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {sale.title}
      </AppText>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {sale.address}
      </AppText>
      <AppText tone={day ? 'muted' : 'error'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {day
          ? t('route.stop.hours', { hours: formatHours(day) })
          : t('route.stop.notOpen.otherDay')}
      </AppText>
    </>
  );
};

interface Props extends Omit<SummaryProps, 'stop'> {
  nextStop: RouteStop | undefined;
  onExit(): void;
}

export const NextStopHeader = ({ nextStop, onExit, ...summary }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        {nextStop ? (
          <StopSummary stop={nextStop} {...summary} />
        ) : (
          <AppText variant="headline" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('route.finished.title')}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        label={t('route.driving.exit')}
        onPress={() => onExit()}
        style={styles.exit}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  header: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: FLOATING_SHADOW,
  },
  summary: { flex: 1, justifyContent: 'center', gap: 2 },
  exit: { width: 52, height: 52, backgroundColor: colors.card },
}));
