import { isFreeColor, MARKER_COLOR_NAMES } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { requirePremium } from '../store/premium/purchase.thunks';
import { selectIsPremium } from '../store/session/session.slice';
import { ColorSwatch } from './ColorSwatch';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  color: number | null;
  onPick(color: number): void;
}

export const ColorPicker = ({ label, color: chosen, onPick }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectIsPremium);

  const pick = async (color: number): Promise<void> => {
    if (isFreeColor(color) || (await dispatch(requirePremium('colors')))) {
      onPick(color);
    }
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {MARKER_COLOR_NAMES.map((name, color) => {
        const locked = !premium && !isFreeColor(color);
        const lockIcon = locked ? 'lock' : undefined;
        return (
          <Tappable
            key={name}
            role="radio"
            aria-checked={color === chosen}
            label={t(`common.colors.${name}`)}
            locked={locked}
            onPress={() => pick(color)}
            style={styles.cell}
          >
            <ColorSwatch color={color} icon={color === chosen ? 'check-bold' : lockIcon} />
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -9 },
  cell: { width: '12.5%', alignItems: 'center', justifyContent: 'center' },
});
