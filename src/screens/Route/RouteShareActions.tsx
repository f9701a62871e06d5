import type { LinkedRoute } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useDevice } from '../../device/DeviceContext';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { useShareLink } from '../../libs/hooks/useShareLink';
import { space } from '../../libs/theme';
import { formatDate } from '../../libs/utils/format.utils';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';
import { selectRouteStops, selectShareToken } from '../../store/plan';
import { createRouteLink, revokeRouteLink } from '../../store/sharing/sharing.thunks';
import { renderRoutePrintout } from './routePrintout';

interface Props {
  date: string;
}

const PrintButton = ({ date }: Props): ReactElement => {
  const { t } = useTranslation();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const stops = useAppSelector(state => selectRouteStops(state, date));
  const { attempt, busy } = useAttempt();

  const printRoute = (): Promise<void> =>
    device
      .print(renderRoutePrintout(date, stops))
      .catch(() => dispatch(showNotice(t('sharing.printFailed'))));

  return (
    <PillButton
      kind="outline"
      size="compact"
      icon="printer-outline"
      label={t('sharing.print')}
      busy={busy}
      onPress={() => attempt(printRoute)}
      style={styles.button}
    />
  );
};

const ShareButton = ({ date }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shareLink = useShareLink();
  const { attempt, busy } = useAttempt();
  const [routeToConfirm, setRouteToConfirm] = useState<LinkedRoute | null>(null);

  const openShareSheet = ({ shareToken }: LinkedRoute): Promise<void> =>
    shareLink(t('sharing.message', { date: formatDate(date) }), `/s/${shareToken}`);

  const shareRoute = async (): Promise<void> => {
    const route = await dispatch(createRouteLink(date));
    if (!route) {
      return;
    }
    if (route.omittedStopCount > 0) {
      setRouteToConfirm(route);
    } else {
      await openShareSheet(route);
    }
  };

  return (
    <>
      <PillButton
        kind="outline"
        size="compact"
        icon="share-variant-outline"
        label={t('sharing.shareLink')}
        busy={busy}
        onPress={() => attempt(shareRoute)}
        style={styles.button}
      />
      {routeToConfirm && (
        <ConfirmSheet
          title={t('sharing.omittedStops.title', { count: routeToConfirm.omittedStopCount })}
          text={t('sharing.omittedStops.text')}
          confirmLabel={t('sharing.omittedStops.confirm')}
          onConfirm={() => openShareSheet(routeToConfirm)}
          onClose={() => setRouteToConfirm(null)}
        />
      )}
    </>
  );
};

const ActiveLinkBanner = ({ date }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Banner
        icon="link-variant"
        text={t('sharing.shared')}
        action={{ label: t('sharing.revoke.action'), onPress: () => setConfirming(true) }}
      />
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('sharing.revoke.title')}
          text={t('sharing.revoke.text')}
          confirmLabel={t('sharing.revoke.action')}
          onConfirm={() => dispatch(revokeRouteLink(date))}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
};

/** Print, Share link and Stop sharing for the route of `date`. Its parent gives the gutter. */
export const RouteShareActions = ({ date }: Props): ReactElement => {
  const isShared = useAppSelector(state => selectShareToken(state, date) !== null);
  return (
    <View style={styles.container}>
      <View style={styles.buttonRow}>
        <PrintButton date={date} />
        <ShareButton date={date} />
      </View>
      {isShared && <ActiveLinkBanner date={date} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: space.md },
  buttonRow: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
