import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { usePhotoQuery } from '../../store/memberApi';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  base64: string | null;
  /** Empty for a photo that only decorates its neighbour. */
  label?: string;
}

export function Photo({ base64, label = '', ...props }: PhotoProps): ReactNode {
  // The disk cache would keep private photos after sign-out.
  return (
    <Image
      {...props}
      source={base64 ? { uri: `data:image/jpeg;base64,${base64}` } : null}
      accessibilityLabel={label}
      cachePolicy="memory"
    />
  );
}

/** Loads the photo document at `path`, and shows `base64`, its thumbnail, meanwhile. */
export function StoredPhoto({
  path,
  version,
  base64,
  ...props
}: PhotoProps & { path: string; version?: string }): ReactNode {
  const { currentData } = usePhotoQuery({ path, version });
  return <Photo {...props} base64={currentData?.image ?? base64} />;
}
