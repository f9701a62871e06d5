import { useNavigation } from '@react-navigation/native';
import type { Sale } from '@saturhaul/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../libs/theme';
import { SaleCover } from './SaleCover';
import { SaleSummary } from './SaleSummary';
import { StarButton } from './StarButton';
import { Tappable } from './Tappable';

const SaleCardView = ({ sale }: { sale: Sale }): ReactElement => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <Tappable
        onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
        style={styles.opener}
      >
        <SaleCover sale={sale} style={styles.photo} />
        <View style={styles.words}>
          <SaleSummary sale={sale} />
        </View>
      </Tappable>
      {sale.status === 'live' && <StarButton sale={sale} style={styles.star} />}
    </View>
  );
};

export const SaleCard = memo(SaleCardView);

const useStyles = themedStyles(colors => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  opener: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 4 / 3, maxHeight: 190 },
  words: { gap: 1, padding: 10 },
  star: { position: 'absolute', top: space.xs, right: space.xs, backgroundColor: colors.page },
}));
