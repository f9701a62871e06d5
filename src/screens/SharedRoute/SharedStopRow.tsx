import { useNavigation } from '@react-navigation/native';
import { type Sale, thumbnailOf } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { iconOfSale } from '../../components/kindIcons';
import { MarkerDisc } from '../../components/map/MarkerDisc';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { radius, space, swatchOf, themedStyles } from '../../libs/theme';
import { formatStopHours } from '../../libs/utils/sharing.utils';
import { useAppSelector } from '../../store/hooks';
import { selectMarkerColor } from '../../store/search/markerColor.selectors';

interface Props {
  sale: Sale;
  stopNumber: number;
  date: string;
}

export const SharedStopRow = ({ sale, stopNumber, date }: Props): ReactElement => {
  const styles = useStyles();
  const navigation = useNavigation();
  const color = useAppSelector(state => selectMarkerColor(state, sale));
  const [coverUrl] = sale.photoUrls;
  return (
    <Tappable
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id, date })}
      style={styles.row}
    >
      <MarkerDisc
        swatch={swatchOf(color)}
        diameter={36}
        hollow={sale.source === 'detected'}
        text={String(stopNumber)}
      />
      <View style={styles.details}>
        <AppText variant="title" numberOfLines={2}>
          {sale.title}
        </AppText>
        <AppText variant="detail" tone="muted" numberOfLines={2}>
          {sale.address}
        </AppText>
        <AppText variant="detailStrong" tone="accentText">
          {formatStopHours(sale, date)}
        </AppText>
      </View>
      <Photo
        url={coverUrl && thumbnailOf(coverUrl)}
        icon={iconOfSale(sale)}
        style={styles.thumbnail}
      />
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  details: { flex: 1, gap: 1 },
  thumbnail: { width: 64, height: 64, borderRadius: radius.thumbnail },
}));
