import type { ReactElement } from 'react';

import { useCatalog } from '@/catalog';

import type { Message } from '../data/types';
import { ReplyPlantCard } from './ReplyPlantCard';

/** One card per plant, so that no photo can be taken for another plant of the same reply. */
export function ReplyPlants({ message }: { message: Message }): ReactElement {
  const { catalog } = useCatalog();
  return (
    <>
      {message.scientificNames.map((name) => (
        <ReplyPlantCard
          key={name}
          scientificName={name}
          plant={catalog?.plants.find((plant) => plant.scientificName === name)}
          photos={message.referencePhotos.filter((photo) => photo.scientificName === name)}
        />
      ))}
    </>
  );
}
