import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMapLayers } from '../../libs/hooks/useMapLayers';
import { radius, space, themedStyles } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseStyle } from '../../store/layers/layers.thunks';
import { selectOnline } from '../../store/phone/phone.slice';
import { selectIsPremium } from '../../store/session/session.slice';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { LockBadge } from '../LockBadge';
import { Sheet } from '../Sheet/Sheet';
import { Tappable } from '../Tappable';
import { LayerPicture } from './LayerPicture';
import { TrafficRow } from './TrafficRow';

const BASES = ['day', 'night', 'satellite'] as const;

export const LayerSheet = ({ onClose }: { onClose(): void }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const layers = useMapLayers();
  const premium = useAppSelector(selectIsPremium);
  const online = useAppSelector(selectOnline);
  return (
    <Sheet clear title={t('layers.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('layers.style')} style={styles.tiles}>
        {BASES.map(base => {
          const chosen = base === layers.base;
          const locked = base === 'satellite' && !premium;
          return (
            <Tappable
              key={base}
              role="radio"
              aria-checked={chosen}
              label={t(`layers.${base}`)}
              locked={locked}
              onPress={() => dispatch(chooseStyle(base))}
              style={styles.tile}
            >
              <View style={[styles.ring, chosen && styles.chosen]}>
                <View style={styles.picture}>
                  <LayerPicture base={base} traffic={layers.traffic} />
                </View>
                {locked && <LockBadge style={styles.lock} />}
              </View>
              <AppText variant="bodyStrong" tone={chosen ? 'accentText' : 'text'} centered>
                {t(`layers.${base}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      <TrafficRow />
      {!online && <Banner icon="cloud-off-outline" text={t('layers.offline')} />}
    </Sheet>
  );
};

const useStyles = themedStyles(colors => ({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, gap: space.xs },
  ring: { padding: 2, borderWidth: 3, borderRadius: radius.plan, borderColor: colors.page },
  chosen: { borderColor: colors.accent },
  picture: {
    height: 76,
    overflow: 'hidden',
    borderRadius: radius.card - 1,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  lock: { position: 'absolute', top: space.sm, right: space.sm },
}));
