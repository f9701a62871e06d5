import { dayOn, type Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { space, type Tone } from '../../libs/theme';
import { formatClockTime, formatHours, formatMiles } from '../../libs/utils/format.utils';
import { useAppSelector } from '../../store/hooks';
import { selectMark } from '../../store/plan';
import type { StopEstimate } from './useRouteEstimate';

interface IconLineProps {
  icon: IconName;
  tone: Tone;
  text: string;
}

const IconLine = ({ icon, tone, text }: IconLineProps): ReactElement => (
  <View style={styles.line}>
    <Icon name={icon} size={16} tone={tone} />
    <AppText variant="detail" tone={tone} numberOfLines={2} style={styles.lineText}>
      {text}
    </AppText>
  </View>
);

interface Props {
  date: string;
  sale: Sale;
  /** Undefined for a visited stop. */
  estimate: StopEstimate | undefined;
}

/** The lines under a stop's title: address, arrival, hours, hours warning and private note. */
export const StopDetails = ({ date, sale, estimate }: Props): ReactElement => {
  const { t } = useTranslation();
  const note = useAppSelector(state => selectMark(state, sale.id).note);
  const day = dayOn(sale, date);
  const distancePrefix = estimate?.meters ? `${formatMiles(estimate.meters)} · ` : '';
  return (
    <>
      <AppText variant="detail" tone="muted" numberOfLines={1}>
        {estimate ? distancePrefix + sale.address : t('route.stop.visited')}
      </AppText>
      {estimate && (
        <View style={styles.times}>
          <AppText variant="detailStrong" tone="accentText">
            {t('route.stop.arrival', { time: formatClockTime(estimate.clockTime) })}
          </AppText>
          {day && (
            <AppText variant="detail" tone="muted">
              {t('route.stop.hours', { hours: formatHours(day) })}
            </AppText>
          )}
        </View>
      )}
      {estimate?.notOpen && (
        <IconLine
          icon="clock-alert-outline"
          tone="error"
          text={t(`route.stop.notOpen.${estimate.notOpen}`)}
        />
      )}
      {note !== '' && <IconLine icon="note-text-outline" tone="text" text={note} />}
    </>
  );
};

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  line: { flexDirection: 'row', gap: space.xs },
  lineText: { flex: 1 },
});
