import { type KeywordColor, MARKER_COLOR_NAMES, matchesKeyword } from '@saturhaul/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorPicker } from '../../components/ColorPicker';
import { ColorSwatch } from '../../components/ColorSwatch';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { Tappable } from '../../components/Tappable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  keywordRaised,
  keywordRecolored,
  keywordRemoved,
} from '../../store/keywords/keywords.slice';
import { selectFoundSales } from '../../store/search/results.selectors';

export const KeywordRow = ({
  keyword,
  color,
  index,
}: KeywordColor & { index: number }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const found = useAppSelector(selectFoundSales);
  const count = useMemo(
    () => found.filter(sale => matchesKeyword(sale, keyword)).length,
    [found, keyword],
  );
  const [picking, setPicking] = useState(false);
  const pickerTitle = t('finding.keywords.colorTitle', { keyword });

  const recolor = (picked: number): void => {
    dispatch(keywordRecolored({ keyword, color: picked }));
    setPicking(false);
  };

  return (
    <>
      <Row
        label={keyword}
        hint={t('finding.keywords.matches', { count })}
        end={
          <View style={styles.actions}>
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                tone="muted"
                label={t('finding.keywords.raise', { keyword })}
                onPress={() => dispatch(keywordRaised(index))}
              />
            )}
            <Tappable
              label={t('finding.keywords.changeColor', {
                keyword,
                color: t(`common.colors.${MARKER_COLOR_NAMES[color]}`),
              })}
              onPress={() => setPicking(true)}
              style={styles.swatch}
            >
              <ColorSwatch color={color} />
            </Tappable>
            <IconButton
              icon="close"
              tone="muted"
              label={t('finding.keywords.remove', { keyword })}
              onPress={() => dispatch(keywordRemoved(keyword))}
            />
          </View>
        }
      />
      {picking && (
        <Sheet title={pickerTitle} onClose={() => setPicking(false)}>
          <ColorPicker label={pickerTitle} color={color} onPick={recolor} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  swatch: { alignItems: 'center', justifyContent: 'center' },
});
