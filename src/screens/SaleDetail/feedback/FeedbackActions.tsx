import { useNavigation } from '@react-navigation/native';
import type { Post, Sale } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../components/PillButton';
import { space } from '../../../libs/theme';
import { useAppDispatch } from '../../../store/hooks';
import { requireSignIn } from '../../../store/session/session.thunks';
import { RateSheet } from './RateSheet';
import { ReportOrBlockSheet } from './ReportOrBlockSheet';
import { ReportSheet } from './ReportSheet';
import { WarnSheet } from './WarnSheet';

type SheetName = 'rate' | 'warn' | 'report' | 'reportOrBlock';

interface Props {
  sale: Sale;
  /** The user's saved rating, or 0 if there is none. */
  ownStars: number;
}

export const FeedbackActions = ({ sale, ownStars }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [activeSheet, setActiveSheet] = useState<SheetName>();
  const post: Post = { kind: 'sale', id: sale.id };
  // A detected sale has no owner to block.
  const canBlock = sale.source !== 'detected';

  const closeSheet = (): void => setActiveSheet(undefined);
  const openSheet = async (sheetName: SheetName): Promise<void> => {
    if (await dispatch(requireSignIn())) {
      setActiveSheet(sheetName);
    }
  };
  const closeScreen = (): void => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <View style={styles.container}>
      <View style={styles.buttonRow}>
        <PillButton
          kind="outline"
          size="compact"
          icon="thumbs-up-down-outline"
          label={
            ownStars > 0
              ? t('community.rate.change', { stars: ownStars })
              : t('community.rate.open')
          }
          onPress={() => openSheet('rate')}
          style={styles.button}
        />
        <PillButton
          kind="outline"
          size="compact"
          icon="alert-outline"
          label={t('community.warn.open')}
          onPress={() => openSheet('warn')}
          style={styles.button}
        />
      </View>
      <PillButton
        kind="text"
        size="compact"
        icon="flag-outline"
        label={t(canBlock ? 'community.reportOrBlock.open.sale' : 'community.report.title.sale')}
        onPress={() => openSheet(canBlock ? 'reportOrBlock' : 'report')}
      />
      {activeSheet === 'rate' && (
        <RateSheet saleId={sale.id} ownStars={ownStars} onClose={closeSheet} />
      )}
      {activeSheet === 'warn' && <WarnSheet saleId={sale.id} onClose={closeSheet} />}
      {activeSheet === 'report' && <ReportSheet post={post} onClose={closeSheet} />}
      {activeSheet === 'reportOrBlock' && (
        <ReportOrBlockSheet post={post} onBlocked={closeScreen} onClose={closeSheet} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: space.xs },
  buttonRow: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
