import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { AccountContext } from '@/src/context/AccountContext';
import { usePhotoUri } from '@/src/lib/queries/photos';
import { createUploadContext, launchSession } from '../../support/uploadContext';

test.each([
  ['the same photo', 'photo-1', 'file:///draft.jpg'],
  ['another photo', 'photo-2', undefined],
])(
  'a draft photo is replaced by %s, %s: while that loads, the URI is %s',
  async (_title, id, expectedUri) => {
    const session = await launchSession(await createUploadContext());
    jest
      .spyOn(session.imageCache, 'getPhotoUri')
      .mockResolvedValueOnce('file:///draft.jpg')
      .mockReturnValue(new Promise(() => {}));
    const { result, rerender } = renderHook((photo) => usePhotoUri(photo, 'thumbnail'), {
      initialProps: { id: 'photo-1', draftPath: 'draft.jpg' },
      wrapper: ({ children }) => (
        <AccountContext value={session}>
          <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
        </AccountContext>
      ),
    });
    await waitFor(() => expect(result.current.uri).toBe('file:///draft.jpg'));

    rerender({ id, storageKey: 'stored.jpg' });

    expect(result.current.uri).toBe(expectedUri);
  },
);
