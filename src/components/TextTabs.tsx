import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { space, themedStyles } from '../libs/theme';
import { TAB_ROLE } from '../libs/utils/accessibility.utils';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props<Key> {
  tabs: readonly { key: Key; label: string; locked?: boolean }[];
  selected: Key;
  onSelect(key: Key): void;
}

export const TextTabs = <Key extends string>({
  tabs,
  selected,
  onSelect,
}: Props<Key>): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ key, label, locked }) => (
            <Tappable
              key={key}
              role={TAB_ROLE}
              aria-selected={key === selected}
              label={label}
              locked={locked}
              onPress={() => onSelect(key)}
              style={[styles.tab, key === selected && styles.selected]}
            >
              <AppText variant="bodyStrong" tone={key === selected ? 'text' : 'muted'}>
                {label}
              </AppText>
              {locked && <Icon name="lock" size={13} tone="accentText" />}
            </Tappable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: { borderBottomWidth: 1, borderColor: colors.divider },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: colors.page,
  },
  selected: { borderColor: colors.accent },
}));
