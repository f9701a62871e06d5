import type { Sale } from '@saturhaul/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AdCard } from '../../components/AdCard';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { SaleKindLine } from '../../components/SaleSummary';
import { Section } from '../../components/Section';
import { useStar } from '../../libs/hooks/useStar';
import { radius, space, themedStyles } from '../../libs/theme';
import { useCountTapMutation } from '../../services/sales.service';
import { useAppDispatch } from '../../store/hooks';
import { markViewed, openDirections } from '../../store/plan';
import { OwnMarks } from './OwnMarks';
import { PANEL_OVERLAP, PhotoCarousel } from './PhotoCarousel';
import { SaleFacts } from './SaleFacts';
import { HEADER_HEIGHT, SaleHeader } from './SaleHeader';
import { SaleLocation } from './SaleLocation';
import { SaleFeedback } from './SaleFeedback';
import { StreetView } from './StreetView';

interface Props {
  sale: Sale;
  routeDate: string | undefined;
  offline: boolean;
}

export const SalePage = ({ sale, routeDate, offline }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const [countTap] = useCountTapMutation();
  const star = useStar(sale, routeDate);
  const [panelTop, setPanelTop] = useState(Infinity);
  const [isPastPhotos, setPastPhotos] = useState(false);
  const ended = sale.status === 'ended';

  useEffect(() => {
    void countTap({ saleId: sale.id, kind: 'view' });
    dispatch(markViewed(sale.id));
  }, [countTap, dispatch, sale.id]);

  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <SaleHeader sale={sale} opaque={isPastPhotos} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={event =>
            setPastPhotos(event.nativeEvent.contentOffset.y > panelTop - HEADER_HEIGHT)
          }
        >
          <PhotoCarousel sale={sale} />
          <View style={styles.panel} onLayout={event => setPanelTop(event.nativeEvent.layout.y)}>
            <View style={styles.heading}>
              <AppText variant="headline" role="heading">
                {sale.title}
              </AppText>
              <SaleKindLine sale={sale} />
            </View>
            {offline && <Banner icon="cloud-off-outline" text={t('finding.detail.offline')} />}
            {ended && <Banner icon="clock-alert-outline" text={t('finding.detail.endedNote')} />}
            <SaleFacts sale={sale} />
            {sale.description.trim() !== '' && (
              <Section title={t('finding.detail.about')}>
                <AppText variant="label" selectable>
                  {sale.description}
                </AppText>
              </Section>
            )}
            <SaleLocation sale={sale} />
            <StreetView saleId={sale.id} />
            <SaleFeedback sale={sale} />
            <OwnMarks sale={sale} />
            <AdCard />
          </View>
        </ScrollView>
        <View style={styles.footer}>
          {(!ended || star.starred) && (
            <PillButton
              kind="outline"
              icon={star.starred ? 'star' : 'star-outline'}
              label={t(star.starred ? 'finding.detail.onRoute' : 'finding.detail.addToRoute')}
              spokenLabel={star.label}
              onPress={star.toggle}
              style={star.starred && styles.starred}
            />
          )}
          <PillButton
            icon="navigation-variant"
            label={t('finding.detail.directions')}
            onPress={() => dispatch(openDirections(sale))}
            style={styles.directions}
          />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  panel: {
    gap: space.lg,
    marginTop: -PANEL_OVERLAP,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  heading: { gap: space.xs },
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  starred: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  directions: { flex: 1 },
}));
