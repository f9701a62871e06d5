import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { SaleRow } from '../../../components/SaleRow';
import { SHEET_HANDLE_HEIGHT, SheetSurface } from '../../../components/Sheet/SheetSurface';
import { space } from '../../../libs/theme';
import { useAppDispatch } from '../../../store/hooks';
import { openDirections } from '../../../store/plan';
import type { Selection } from './useSelection';

interface Props {
  sale: Sale;
  selection: Selection;
  onHeight(height: number): void;
}

export const PreviewCard = ({
  sale,
  selection: { group, select },
  onHeight,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const index = group.indexOf(sale);
  const step = (by: number): void => select(group[(index + by + group.length) % group.length].id);
  return (
    <SheetSurface onClose={() => select(null)}>
      <BottomSheetView>
        <View
          role="region"
          aria-label={t('finding.preview.label')}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && onHeight(Math.round(layout.height) + SHEET_HANDLE_HEIGHT)
          }
          style={styles.card}
        >
          <SaleRow sale={sale} />
          <View style={styles.footer}>
            {group.length > 1 ? (
              <View style={styles.footer}>
                <IconButton
                  icon="chevron-left"
                  label={t('finding.preview.previous')}
                  onPress={() => step(-1)}
                />
                <AppText variant="detailStrong">
                  {t('finding.preview.position', { number: index + 1, count: group.length })}
                </AppText>
                <IconButton
                  icon="chevron-right"
                  label={t('finding.preview.next')}
                  onPress={() => step(1)}
                />
              </View>
            ) : (
              <PillButton
                kind="text"
                size="compact"
                icon="navigation-variant-outline"
                label={t('finding.detail.directions')}
                onPress={() => dispatch(openDirections(sale))}
              />
            )}
            <IconButton
              icon="close"
              tone="muted"
              label={t('finding.preview.close')}
              onPress={() => select(null)}
            />
          </View>
        </View>
      </BottomSheetView>
    </SheetSurface>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
