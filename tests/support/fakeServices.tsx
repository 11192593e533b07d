import { Button, TextInput } from 'react-native';
import type { DateTimeFieldProps } from '@/src/services/DateTimeField';
import type { Credential, SignInButtonProps } from '@/src/services/identity';
import type { LocationPermission } from '@/src/services/location';
import type { PickedPhoto } from '@/src/services/photoPicker';
import { buildPickedPhoto } from './builders';
import { createFakeBilling } from './fakeBilling';
import { FakeGeologyMap } from './FakeGeologyMap';

function createFakePhotoStorage(rootUri: string) {
  const paths = new Set<string>();
  return {
    paths,
    copyPhoto: jest.fn(async (_sourceUri: string, path: string) => void paths.add(path)),
    writePhoto: jest.fn(async (_jpeg: ArrayBuffer, path: string) => void paths.add(path)),
    findPhotoUri: async (path: string) => (paths.has(path) ? `${rootUri}/${path}` : null),
    appendUploadPart: async (formData: FormData, path: string) => formData.append('file', path),
    deletePhoto: async (path: string) => void paths.delete(path),
    async deleteDirectory(directory: string) {
      for (const path of paths) if (path.startsWith(`${directory}/`)) paths.delete(path);
    },
  };
}

function createFakeTokenStorage() {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (sessionToken: string) => void (storedToken = sessionToken),
    deleteToken: async () => void (storedToken = null),
  };
}

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    watchConnection(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

export function createFakeServices() {
  const requestCredential = jest.fn(async (): Promise<Credential | null> => ({
    provider: 'apple',
    subject: '1',
    identityToken: 'identity-token',
  }));
  return {
    apiUrl: 'https://api.example.com',
    privacyPolicyUrl: 'https://example.com/privacy',
    requestCredential,
    isSignInRevoked: jest.fn(async (_authSubject: string) => false),
    SignInButton: ({ onPress }: SignInButtonProps) => (
      <Button
        title="Sign in"
        accessibilityLabel="Sign in"
        onPress={() => onPress(requestCredential)}
      />
    ),
    DateTimeField: ({ label, value, onChange }: DateTimeFieldProps) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    GeologyMap: FakeGeologyMap as typeof FakeGeologyMap | null,
    openSettings: jest.fn(),
    billing: createFakeBilling(),
    tokenStorage: createFakeTokenStorage(),
    connectivity: createFakeConnectivity(),
    location: {
      getPermission: jest.fn(async (): Promise<LocationPermission> => 'granted'),
      requestPermission: jest.fn(async (): Promise<LocationPermission> => 'granted'),
      isEnabled: jest.fn(async () => true),
      getPosition: jest.fn(async () => ({ lat: 39.67, lon: -105.2, accuracyMeters: 6 })),
    },
    photoPicker: {
      takePhoto: jest.fn(async () => [buildPickedPhoto()]),
      pickPhotos: jest.fn(async (_selectionLimit: number) => [buildPickedPhoto()]),
      getPendingPhotos: jest.fn(async (): Promise<PickedPhoto[]> => []),
      clearCache: jest.fn(async (_pickedUris: string[]) => {}),
      readBytes: jest.fn(async () => new ArrayBuffer(0)),
      convertToJpeg: jest.fn(async () => ({
        uri: 'file:///cache/resized.jpg',
        width: 2048,
        height: 1536,
      })),
      convertToPng: jest.fn(async () => ({
        uri: 'file:///cache/resized.png',
        width: 2048,
        height: 1536,
      })),
    },
    photoStorage: createFakePhotoStorage('file:///documents'),
    photoCache: createFakePhotoStorage('file:///cache'),
    sharing: {
      encodePhoto: jest.fn(async (uri: string) => ({
        base64: btoa(uri),
        format: 'jpeg',
        width: 1200,
        height: 900,
      })),
      encodeFont: async () => btoa('font'),
      sharePdf: jest.fn(async (_fileName: string, _html: string) => {}),
      shareFile: jest.fn(async (_fileName: string, _text: string, _mimeType: string) => {}),
      shareText: jest.fn(async (_text: string) => {}),
      deleteFiles: jest.fn(async () => {}),
    },
  };
}
