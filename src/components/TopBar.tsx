import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles, TOUCH_SIZE } from '../libs/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Logo } from './Logo';

export interface TopBarProps {
  title: string;
  /** A tab has the logo and the gear; other screens have a back chevron. */
  isTab?: boolean;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export const TopBar = ({ title, isTab, actions }: TopBarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={[styles.side, isTab && styles.logo]}>
        {isTab ? (
          <Logo size={32} />
        ) : (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <AppText
        variant="section"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.end, Boolean(actions) && styles.twoButtons]}>
        {actions}
        {isTab && (
          <IconButton
            icon="cog-outline"
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: TOUCH_SIZE,
    flexDirection: 'row',
  },
  logo: { paddingLeft: space.md },
  end: { justifyContent: 'flex-end' },
  twoButtons: { minWidth: 2 * TOUCH_SIZE },
  title: { flexShrink: 1 },
}));
