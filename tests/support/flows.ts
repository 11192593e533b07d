import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';
import type { Investigation, Profile } from '@/src/lib/api/generated/types.gen';
import type { PickedPhoto } from '@/src/services/photoPicker';
import { buildPickedPhoto, buildRecord } from './builders';
import { advanceTime, pressButton, renderApp } from './renderApp';
import type { TestContext } from './testContext';

export const DISCLAIMER_PATTERN = /^Handlens supports investigation and learning only\./;

/** Opens New Investigation from Home. */
export async function openForm(profile: Partial<Profile> = {}) {
  const context = await renderApp('/', { profile });
  await pressButton('Capture evidence');
  return context;
}

/** Opens a record from Home. */
export async function openRecord(fields: Partial<Investigation> = {}) {
  const context = await renderApp('/', { records: [buildRecord(fields)] });
  await pressButton(/Quarry block/);
  return context;
}

/** Picks one photo for each entry of `photos`, in a form that has none yet. */
export async function pickPhotos({ services }: TestContext, photos: Partial<PickedPhoto>[]) {
  services.photoPicker.pickPhotos.mockResolvedValueOnce(photos.map(buildPickedPhoto));
  await pressButton('Library');
}

let tapX = 0;

/** Returns the press event of a finger, at a position that no earlier tap had. */
export function createTapEvent() {
  tapX += 100;
  return { nativeEvent: { pageX: tapX, pageY: 700, timestamp: Date.now() } };
}

/** Presses twice before any promise or timer of the first press has run. */
export async function doublePressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  const tapEvent = createTapEvent();
  fireEvent.press(button, tapEvent);
  fireEvent.press(button, tapEvent);
  await advanceTime(0);
}

export async function pressAndroidBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

export async function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
  await advanceTime(0);
}

export function listRequestBodies({ api }: TestContext, pattern: string) {
  return api.listRequests(pattern).map(({ body }) => body);
}

export function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

/** For a name that a control behind the dialog also has. */
export async function pressDialogButton(name: string) {
  fireEvent.press(within(screen.getByTestId('dialog')).getByRole('button', { name }));
  await advanceTime(0);
}
