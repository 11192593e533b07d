import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/src/context/AccountContext';
import type { ImageSize } from '@/src/lib/api/images';
import { getPhotoQueryKey, type PhotoReference } from '@/src/lib/photos/imageCache';

interface PhotoUri {
  uri: string | undefined;
  isUnavailable: boolean;
}

/** Returns a local URI. The thumbnail is the fallback until the full size has loaded. */
export function usePhotoUri(photo: PhotoReference, size: ImageSize): PhotoUri {
  const { imageCache } = useAccount();
  const thumbnail = useQuery({
    queryKey: getPhotoQueryKey(photo, 'thumbnail'),
    queryFn: () => imageCache.getPhotoUri(photo, 'thumbnail'),
    staleTime: Infinity,
  });
  const full = useQuery({
    queryKey: getPhotoQueryKey(photo, 'full'),
    queryFn: () => imageCache.getPhotoUri(photo, 'full'),
    staleTime: Infinity,
    enabled: size === 'full',
  });
  const uri = size === 'full' ? (full.data ?? thumbnail.data) : thumbnail.data;
  return { uri, isUnavailable: uri === undefined && thumbnail.isError };
}
