import type { NewSale } from '@saturhaul/domain';
import { storePhoto, type Services } from '@saturhaul/server';
import { seededRandom } from '../random';
import { fromStreet, toJpeg, WARE_SCENES } from './pictures/scenes';
import type { SampleSale } from './sales';
import { THEMES } from './themes';

type Album = Pick<NewSale, 'photoUrls' | 'streetPhotoUrl'>;
type Subject = Pick<SampleSale, 'theme' | 'photoCount' | 'hasStreetView'>;

const FEWEST_IN_ROTATION = 10;

/** Each sale gets a cover of its own. To save drawing, its other photos are the owner's other covers. */
export const createPhotographer = (
  services: Services,
): ((ownerId: string, subject: Subject) => Promise<Album>) => {
  const random = seededRandom(3);
  const rolls = new Map<string, { covers: number; photos: Promise<string>[] }>();

  return async (ownerId, { theme, photoCount, hasStreetView }) => {
    const shoot = async (scene: typeof fromStreet): Promise<string> =>
      storePhoto(services, ownerId, await toJpeg(scene(theme, random)));

    const key = `${ownerId} ${THEMES.indexOf(theme)}`;
    const roll = rolls.get(key) ?? { covers: 0, photos: [] };
    rolls.set(key, roll);
    const cover = roll.covers++;
    const rotation = Math.max(FEWEST_IN_ROTATION, roll.covers, photoCount);
    const wares = Array.from({ length: photoCount - Number(hasStreetView) }, (_, position) => {
      const frame = (cover + position) % rotation;
      return (roll.photos[frame] ??= shoot(WARE_SCENES[frame % WARE_SCENES.length]));
    });

    const photoUrls = await Promise.all(hasStreetView ? [...wares, shoot(fromStreet)] : wares);
    return { photoUrls, streetPhotoUrl: hasStreetView ? photoUrls.at(-1) : null };
  };
};
