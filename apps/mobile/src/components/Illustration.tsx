import type { ReactElement } from 'react';
import { Image } from 'react-native';

const ILLUSTRATIONS = {
  hero: require('../../assets/illustrations/hero.png'),
  library: require('../../assets/illustrations/library.png'),
  advisor: require('../../assets/illustrations/advisor.png'),
  community: require('../../assets/illustrations/community.png'),
  search: require('../../assets/illustrations/search.png'),
  noPlant: require('../../assets/illustrations/no-plant.png'),
  plant: require('../../assets/illustrations/plant.png'),
  remedy: require('../../assets/illustrations/remedy.png'),
  offline: require('../../assets/illustrations/offline.png'),
  error: require('../../assets/illustrations/error.png'),
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface IllustrationProps {
  name: IllustrationName;
  /** The width and height; every illustration is square. */
  size?: number;
}

export function Illustration({ name, size = 160 }: IllustrationProps): ReactElement {
  return <Image aria-hidden source={ILLUSTRATIONS[name]} style={{ width: size, height: size }} />;
}
