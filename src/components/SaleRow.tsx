import { useNavigation } from '@react-navigation/native';
import type { Sale } from '@saturhaul/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../libs/theme';
import { SaleCover } from './SaleCover';
import { SaleSummary } from './SaleSummary';
import { StarButton } from './StarButton';
import { Tappable } from './Tappable';

interface Props {
  sale: Sale;
  /** Takes the place of the star. */
  end?: ReactNode;
}

const SaleRowView = ({ sale, end }: Props): ReactElement => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Tappable
        onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
        style={styles.opener}
      >
        <SaleCover sale={sale} style={styles.photo} />
        <View style={styles.words}>
          <SaleSummary sale={sale} />
        </View>
      </Tappable>
      {end ?? (sale.status === 'live' && <StarButton sale={sale} style={styles.star} />)}
    </View>
  );
};

/** A sale in a list, led by its photo. Its parent gives the gutter. */
export const SaleRow = memo(SaleRowView);

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 96, height: 96, borderRadius: radius.card },
  words: { flex: 1, gap: 1 },
  star: { marginLeft: space.xs, backgroundColor: colors.card },
}));
