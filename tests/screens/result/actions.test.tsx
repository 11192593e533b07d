import { screen } from '@testing-library/react-native';
import { buildUserObservation } from '../../support/builders';
import { createErrorResponse, throwNetworkError } from '../../support/fakeApi';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { doublePressButton, listRequestBodies, openRecord, setAppState } from '../../support/flows';
import { enterText, pressButton } from '../../support/renderApp';

const NOTE_LABEL = 'What you saw or measured';

async function chooseAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('renaming', () => {
  test('the new title is on Home after going back', async () => {
    await openRecord();
    await chooseAction('Rename');

    await enterText('Title', 'Grès d’Annot');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/Grès d’Annot/);
  });

  test('a title over 80 characters is rejected', async () => {
    await openRecord();
    await pressButton('Quarry block. Edit title');

    await enterText('Title', 'a'.repeat(81));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Too long by 1 character.');
  });
});

describe('observation notes', () => {
  async function typeNewNote() {
    const context = await openRecord();
    await pressButton('Add observation note');
    await enterText(NOTE_LABEL, 'Dips 30° east.');
    return context;
  }

  test('a note can be added', async () => {
    await typeNewNote();

    await pressButton('Save');

    expect(screen.getByText('Dips 30° east.')).toBeOnTheScreen();
  });

  test('a failed save keeps the text', async () => {
    const { api } = await typeNewNote();
    api.setHandler('POST /investigations/:id/observations', throwNetworkError);

    await pressButton('Save');

    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Dips 30° east.');
  });

  test('a failed save can be repeated', async () => {
    const { api } = await typeNewNote();
    api.isReachable = false;
    await pressButton('Save');
    api.isReachable = true;

    await pressButton('Save');

    expect(screen.getByText('Dips 30° east.')).toBeOnTheScreen();
  });

  test('Cancel asks first, and Continue editing returns to the text', async () => {
    await typeNewNote();

    await pressButton('Cancel');
    await pressButton('Continue editing');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Dips 30° east.');
  });

  test('a note can be edited', async () => {
    await openRecord({ userObservations: [buildUserObservation({ text: 'Gritty.' })] });
    await pressButton('Edit observation note');

    await enterText(NOTE_LABEL, 'Smooth.');
    await pressButton('Save');

    expect(screen.getByText('Smooth.')).toBeOnTheScreen();
    expect(screen.queryByText('Gritty.')).toBeNull();
  });

  test('a note can be deleted', async () => {
    await openRecord({ userObservations: [buildUserObservation({ text: 'Gritty.' })] });

    await pressButton('Delete observation note');
    await pressButton('Delete');

    expect(screen.queryByText('Gritty.')).toBeNull();
  });

  test('an edit that conflicts with another phone shows both texts', async () => {
    const note = buildUserObservation({ text: 'Gritty.' });
    const context = await openRecord({ userObservations: [note] });
    await pressButton('Edit observation note');
    await enterText(NOTE_LABEL, 'Smooth.');
    updateServerRecord(context, { userObservations: [{ ...note, text: 'Soapy.' }] });

    await pressButton('Save');

    expect(screen.getByText('It now says: “Soapy.”')).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Smooth.');
  });
});

test('adding a tag keeps the tag that another phone added', async () => {
  const context = await openRecord();
  await pressButton('Add a tag');
  await enterText('Tag', 'mine');
  updateServerRecord(context, { tags: ['theirs'] });

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Remove tag theirs' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove tag mine' })).toBeOnTheScreen();
});

test('a record that another phone deletes during an edit is gone, and says so', async () => {
  const { serverData } = await openRecord({ tags: ['tufa'] });
  serverData.records = [];

  await pressButton('Remove tag tufa');

  expect(screen.getByText('This investigation has been deleted.')).toBeOnTheScreen();
});

describe('a note that another phone deletes while it is edited', () => {
  async function editDeletedNote() {
    const context = await openRecord({
      userObservations: [buildUserObservation({ text: 'Gritty.' })],
    });
    await pressButton('Edit observation note');
    await enterText(NOTE_LABEL, 'Smooth.');
    const record = updateServerRecord(context, { userObservations: [] });
    context.api.setHandler('POST /investigations/:id/observations', () => record);
    context.api.setHandler('PATCH /investigations/:id/observations/:noteId', () =>
      createErrorResponse(404, 'not_found'),
    );
    return context;
  }

  test('saving says so and keeps the text', async () => {
    await editDeletedNote();

    await pressButton('Save');

    expect(screen.getByText(/^This note was deleted on another phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Smooth.');
  });

  test('saving again adds the text under a new ID', async () => {
    const context = await editDeletedNote();
    await pressButton('Save');
    context.api.restoreRoute('POST /investigations/:id/observations');

    await pressButton('Save');

    const [first, second] = listRequestBodies(context, 'POST /investigations/:id/observations');
    expect(second.id).not.toBe(first.id);
    expect(screen.getByText('Smooth.')).toBeOnTheScreen();
  });

  test('the sync that removes the note keeps the text', async () => {
    await editDeletedNote();

    await setAppState('background');
    await setAppState('active');

    expect(screen.queryByText('Gritty.')).toBeNull();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Smooth.');
  });
});

describe('reporting', () => {
  async function typeReport() {
    const context = await openRecord();
    await chooseAction('Report this answer');
    await enterText('What is wrong or offensive?', 'This is concrete.');
    return context;
  }

  test('the dialog says how long a report keeps the text of the model', async () => {
    await typeReport();

    expect(screen.getByTestId('dialog')).toHaveTextContent(/text until you delete your account/);
  });

  test('a report is confirmed', async () => {
    await typeReport();

    await pressButton('Send report');

    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  });

  test('a double tap sends the reason once', async () => {
    const context = await typeReport();

    await doublePressButton('Send report');

    expect(listRequestBodies(context, 'POST /investigations/:id/reports')).toEqual([
      { reason: 'This is concrete.' },
    ]);
  });
});

describe('deleting', () => {
  test('it returns to a Home without the investigation', async () => {
    await openRecord();
    await chooseAction('Delete investigation');

    await pressButton('Delete');

    expect(screen.getByText('No investigations yet — start one')).toBeOnTheScreen();
  });

  test('a failure keeps the result on screen', async () => {
    const { api } = await openRecord();
    api.setHandler('DELETE /investigations/:id', throwNetworkError);
    await chooseAction('Delete investigation');

    await pressButton('Delete');

    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByText('Best fit · not tested')).toBeOnTheScreen();
  });
});
