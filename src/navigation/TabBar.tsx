import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { themedStyles } from '../libs/theme';
import { TAB_ROLE } from '../libs/utils/accessibility.utils';
import type { TabParams } from '../types/navigation.types';

const ICONS: Record<keyof TabParams, { idle: IconName; active: IconName }> = {
  Map: { idle: 'map-outline', active: 'map' },
  Route: { idle: 'star-outline', active: 'star' },
  Events: { idle: 'account-group-outline', active: 'account-group' },
  You: { idle: 'account-circle-outline', active: 'account-circle' },
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {(state.routeNames as (keyof TabParams)[]).map((name, index) => {
        const active = index === state.index;
        const tone = active ? 'text' : 'muted';
        const label = t(`common.tabs.${name}`);
        return (
          <Tappable
            key={name}
            role={TAB_ROLE}
            aria-selected={active}
            label={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name][active ? 'active' : 'idle']} tone={tone} />
            <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.page },
  tab: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { textTransform: 'uppercase' },
}));
