import { thumbnailOf } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../libs/theme';
import type { PostingPhoto } from '../../types/posting.types';
import { AppText } from '../AppText';
import { Photo } from '../Photo';
import { Tappable } from '../Tappable';

const TAG_NAMES = ['cover', 'street', 'failed'] as const;

interface Props {
  photo: PostingPhoto;
  index: number;
  tags: Record<(typeof TAG_NAMES)[number], boolean>;
  onPress(): void;
}

export const PhotoTile = ({ photo, index, tags, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeTags = TAG_NAMES.filter(tag => tags[tag]);
  const label = [
    t('selling.photos.numbered', { number: index + 1 }),
    ...activeTags.map(tag => t(`selling.photos.tags.${tag}`)),
  ].join(', ');
  return (
    <Tappable label={label} onPress={() => onPress()} style={styles.tile}>
      <Photo url={photo.isRemote ? thumbnailOf(photo.uri) : photo.uri} style={styles.photo} />
      <View style={styles.tags}>
        {activeTags.map(tag => (
          <AppText
            key={tag}
            variant="tag"
            tone={tag === 'failed' ? 'error' : 'onAccent'}
            maxFontSizeMultiplier={1.2}
            style={[styles.tag, tag === 'failed' && styles.failedTag]}
          >
            {t(`selling.photos.tags.${tag}`)}
          </AppText>
        ))}
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  tile: { width: '25%', padding: space.xs },
  photo: { aspectRatio: 1, borderRadius: radius.thumbnail },
  tags: { position: 'absolute', left: 7, bottom: 7, alignItems: 'flex-start', gap: 2 },
  tag: {
    overflow: 'hidden',
    paddingHorizontal: 5,
    borderRadius: 5,
    backgroundColor: colors.accent,
  },
  failedTag: { backgroundColor: colors.errorTint },
}));
