import { metersBetween, type Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSaleDay } from '../libs/hooks/useSaleDay';
import { radius, swatchOf, themedStyles } from '../libs/theme';
import { formatDay, formatHours, formatKind, formatMiles } from '../libs/utils/format.utils';
import { useAppSelector } from '../store/hooks';
import { selectSearchCenter, selectToday } from '../store/search/filters.slice';
import { selectKeywordOf, selectMarkerColor } from '../store/search/markerColor.selectors';
import { AppText } from './AppText';

/** The marker's color, the kind, the distance and the keyword that matched. */
export const SaleKindLine = ({ sale }: { sale: Sale }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const center = useAppSelector(selectSearchCenter);
  const color = useAppSelector(state => selectMarkerColor(state, sale));
  const keyword = useAppSelector(state => selectKeywordOf(state)(sale)?.keyword);
  const facts = [
    center && formatMiles(metersBetween(center, sale)),
    formatKind(sale),
    keyword && t('finding.quoted', { keyword }),
  ];
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: swatchOf(color).fill }]} />
      <AppText variant="detailStrong" tone="accentText" numberOfLines={1} style={styles.facts}>
        {facts.filter(Boolean).join(t('finding.separator'))}
      </AppText>
    </View>
  );
};

/** The words of a card or row. */
export const SaleSummary = ({ sale }: { sale: Sale }): ReactElement => {
  const { t } = useTranslation();
  const day = useSaleDay(sale);
  const today = useAppSelector(selectToday);
  return (
    <>
      <AppText variant="title" numberOfLines={2}>
        {sale.title}
      </AppText>
      <AppText variant="detail" tone="muted" numberOfLines={1}>
        {[formatDay(day.date, today), formatHours(day)].join(t('finding.separator'))}
      </AppText>
      <AppText variant="detail" tone="muted" numberOfLines={1}>
        {sale.address}
      </AppText>
      <SaleKindLine sale={sale} />
    </>
  );
};

const useStyles = themedStyles(colors => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  facts: { flexShrink: 1 },
}));
