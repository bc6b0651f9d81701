import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '@/services/services';

interface StoredPhotoProps extends Pick<ImageProps, 'style'> {
  fileName: string;
  /** Empty for a decorative photo. */
  description: string;
}

/** Shows a file from the photo directory. Renders nothing while it resolves, or if it is missing. */
export function StoredPhoto({ fileName, description, style }: StoredPhotoProps): ReactNode {
  const { files } = useServices();
  const [resolvedPhoto, setResolvedPhoto] = useState<{ fileName: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void files.getFileUri('photos', fileName).then((uri) => {
      if (isCurrent) setResolvedPhoto({ fileName, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [files, fileName]);

  if (resolvedPhoto?.fileName !== fileName || !resolvedPhoto.uri) return null;
  return (
    <Image
      source={{ uri: resolvedPhoto.uri }}
      alt={description}
      accessibilityLabel={description}
      style={style}
    />
  );
}
