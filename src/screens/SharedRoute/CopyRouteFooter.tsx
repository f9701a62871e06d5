import { useNavigation } from '@react-navigation/native';
import { dateIn, MAX_ROUTE_STOPS, type SharedRoute } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { selectNow } from '../../store/clock/clock.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRouteStops } from '../../store/plan';
import { copySharedRoute, diffStops } from '../../store/sharing/sharing.thunks';

const Caption = ({ text }: { text: string }): ReactElement => (
  <AppText variant="detail" tone="muted" centered aria-live="polite">
    {text}
  </AppText>
);

/** `stops` must not be empty. */
export const CopyRouteFooter = ({ date, stops }: SharedRoute): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { attempt, busy } = useAttempt();
  const now = useAppSelector(selectNow);
  const ownStops = useAppSelector(state => selectRouteStops(state, date));
  const { missingStops, copyableStops } = diffStops(stops, ownStops);
  const exceedsLimit = copyableStops.length < missingStops.length;
  const limitText = t('sharing.screen.tooMany', { max: MAX_ROUTE_STOPS, count: ownStops.length });

  const openMapTab = (): void => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  const openRouteTab = (): void =>
    navigation.navigate('Tabs', { screen: 'Route', params: { date } }, { pop: true });
  const copyRoute = async (): Promise<void> => {
    if (await dispatch(copySharedRoute({ date, stops }))) {
      openRouteTab();
    }
  };

  if (date < dateIn(stops[0].timeZone, now)) {
    return (
      <>
        <Caption text={t('sharing.screen.past')} />
        <PillButton label={t('sharing.screen.find')} onPress={openMapTab} />
      </>
    );
  }
  if (copyableStops.length === 0) {
    return (
      <>
        <Caption text={exceedsLimit ? limitText : t('sharing.screen.alreadyCopied')} />
        <PillButton label={t('sharing.screen.open')} onPress={openRouteTab} />
      </>
    );
  }
  return (
    <>
      {exceedsLimit && <Caption text={limitText} />}
      <PillButton
        label={
          exceedsLimit
            ? t('sharing.screen.copySome', { count: copyableStops.length })
            : t('sharing.screen.copy')
        }
        busy={busy}
        onPress={() => attempt(copyRoute)}
      />
    </>
  );
};
