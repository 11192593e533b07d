import { noop, QueryObserver, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useAccount, type Account } from '@/src/context/AccountContext';
import type { EvidenceImage } from '../api/generated/types.gen';
import type { ImageSize } from '../api/images';
import type { ImageCache, PhotoReference } from '../photos/imageCache';

/** This many failures in one pass indicate an outage rather than a bad image. */
const MAX_FAILURES_PER_PASS = 3;

interface PhotoUri {
  uri: string | undefined;
  isUnavailable: boolean;
  /** True when `uri` is the thumbnail because the full size failed to load. */
  isPreview: boolean;
}

export function getPhotoQueryKey(photo: PhotoReference, size: ImageSize): string[] {
  return ['photo', 'draftPath' in photo ? photo.draftPath : photo.storageKey, size];
}

function getPhotoQuery(
  imageCache: ImageCache,
  photo: PhotoReference,
  size: ImageSize,
): UseQueryOptions<string> {
  return {
    queryKey: getPhotoQueryKey(photo, size),
    queryFn: () => imageCache.getPhotoUri(photo, size),
    staleTime: Infinity,
    meta: { photoId: photo.id },
    // The key changes when a draft becomes a record, and the photo must stay on screen meanwhile.
    placeholderData: (uri, query) =>
      photo.id && query?.meta?.photoId === photo.id ? uri : undefined,
  };
}

/** Returns a local URI. The thumbnail is the fallback until the full size has loaded. */
export function usePhotoUri(photo: PhotoReference, size: ImageSize): PhotoUri {
  const { imageCache } = useAccount();
  const thumbnailQuery = useQuery(getPhotoQuery(imageCache, photo, 'thumbnail'));
  const fullSizeQuery = useQuery({
    ...getPhotoQuery(imageCache, photo, 'full'),
    enabled: size === 'full',
  });
  const uri = size === 'full' ? (fullSizeQuery.data ?? thumbnailQuery.data) : thumbnailQuery.data;
  return {
    uri,
    isUnavailable: uri === undefined && thumbnailQuery.isError,
    isPreview: uri !== fullSizeQuery.data && fullSizeQuery.errorUpdateCount > 0,
  };
}

/** Keeps a thumbnail of every photo on the phone, for reading offline. Returns a stop function. */
export function watchThumbnails({ fieldbookStore, imageCache, queryClient }: Account): () => void {
  const storedImages = new WeakSet<EvidenceImage>();
  const failureCounts = new WeakMap<EvidenceImage, number>();

  function getFailureCount(image: EvidenceImage): number {
    return failureCounts.get(image) ?? 0;
  }

  /** Images that have failed go last, so that they cannot block the others. */
  function listMissingImages(): EvidenceImage[] {
    return [...fieldbookStore.state.getState().records.values()]
      .flatMap(({ images }) => images.filter((image) => !storedImages.has(image)))
      .sort((first, second) => getFailureCount(first) - getFailureCount(second));
  }

  async function storeThumbnails(signal: AbortSignal): Promise<null> {
    const errors: unknown[] = [];
    for (const image of listMissingImages()) {
      if (signal.aborted || errors.length === MAX_FAILURES_PER_PASS) break;
      try {
        await imageCache.storeThumbnail(image.storageKey);
        storedImages.add(image);
      } catch (error) {
        failureCounts.set(image, getFailureCount(image) + 1);
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
    return null;
  }

  const observer = new QueryObserver(queryClient, {
    queryKey: ['thumbnails'],
    queryFn: ({ signal }) => storeThumbnails(signal),
    networkMode: 'online',
    initialData: null,
  });
  const unsubscribeQuery = observer.subscribe(noop);
  const unsubscribeRecords = fieldbookStore.state.subscribe(({ records }, previous) => {
    if (records !== previous.records) void observer.refetch();
  });
  return () => {
    unsubscribeQuery();
    unsubscribeRecords();
  };
}
