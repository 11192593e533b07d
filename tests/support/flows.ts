import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';
import type { Investigation, Profile } from '@/src/lib/api/generated/types.gen';
import type { PickedPhoto } from '@/src/services/photoPicker';
import { buildPickedPhoto, buildRecord } from './builders';
import { hangRequest } from './fakeApi';
import { advanceTime, launchApp, pressButton, renderApp } from './renderApp';
import { interceptWrites, restoreWrites } from './storageFaults';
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

/** Removes the photo that the form is showing. */
export async function removeFormPhoto(photoNumber: number) {
  await pressButton(`Remove photo ${photoNumber}`);
  await pressButton('Remove');
}

/** A killed process runs no cleanup, so the writes that unmounting the form makes are dropped. */
export async function killAndRelaunchApp(context: TestContext) {
  interceptWrites(hangRequest);
  screen.unmount();
  await advanceTime(0);
  restoreWrites();
  await launchApp(context);
  await screen.findByLabelText('Note');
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
