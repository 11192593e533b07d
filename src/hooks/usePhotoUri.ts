import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/src/context/AccountContext';
import type { ImageSize } from '@/src/lib/api/images';
import type { PhotoReference } from '@/src/lib/photos/imageCache';

interface PhotoUri {
  uri: string | undefined;
  isUnavailable: boolean;
}

/** Returns a local URI. The thumbnail stands in while the full size is loading or unavailable. */
export function usePhotoUri(photo: PhotoReference, size: ImageSize): PhotoUri {
  const { imageCache } = useAccount();
  const photoKey = 'draftPath' in photo ? photo.draftPath : photo.storageKey;
  const thumbnail = useQuery({
    queryKey: ['photo', photoKey, 'thumbnail'],
    queryFn: () => imageCache.getPhotoUri(photo, 'thumbnail'),
    staleTime: Infinity,
  });
  const full = useQuery({
    queryKey: ['photo', photoKey, 'full'],
    queryFn: () => imageCache.getPhotoUri(photo, 'full'),
    staleTime: Infinity,
    enabled: size === 'full',
  });
  const uri = size === 'full' ? (full.data ?? thumbnail.data) : thumbnail.data;
  return { uri, isUnavailable: uri === undefined && thumbnail.isError };
}
