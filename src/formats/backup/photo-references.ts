import type { Dataset } from '@/domain/dataset';

type PhotoRecords = Pick<Dataset, 'birds' | 'healthEvents' | 'chickPhotos'>;

/** Lists each photo file name that `records` reference, once. */
export function listPhotoNames(records: PhotoRecords): string[] {
  const names = [
    ...records.birds.map((bird) => bird.photoUri),
    ...records.healthEvents.map((event) => event.photoUri),
    ...records.chickPhotos.map((photo) => photo.uri),
  ];
  return [...new Set(names.filter((name) => name !== null))];
}

/** Returns `dataset` with each photo name that is a key of `newNames` replaced by its value. */
export function renamePhotos(dataset: Dataset, newNames: ReadonlyMap<string, string>): Dataset {
  const getName = (name: string): string => newNames.get(name) ?? name;
  function renamePhotoUri<Row extends { photoUri: string | null }>(row: Row): Row {
    return { ...row, photoUri: row.photoUri && getName(row.photoUri) };
  }
  return {
    ...dataset,
    birds: dataset.birds.map(renamePhotoUri),
    healthEvents: dataset.healthEvents.map(renamePhotoUri),
    chickPhotos: dataset.chickPhotos.map((photo) => ({ ...photo, uri: getName(photo.uri) })),
  };
}
