import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';
import { renderNote } from '../../../test/helpers/openNote';
import {
  fillField,
  pressControl,
  typeNote,
} from '../../../test/helpers/renderApp';

describe('heading', () => {
  test('an edited title and summary are shown', async () => {
    await renderNote(['Buy cat food']);

    await pressControl('Buy cat food');
    await fillField('Title', 'Food for Miso');
    await fillField('Summary', 'The salmon one.');
    await pressControl('Save');

    expect(
      await screen.findByLabelText('Food for Miso, The salmon one.'),
    ).toBeOnTheScreen();
  });

  test('an empty title cannot be saved', async () => {
    await renderNote(['Buy cat food']);

    await pressControl('Buy cat food');
    await fillField('Title', ' ');

    expect(screen.getByText('A title can’t be empty.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('a failed save keeps the typed title', async () => {
    const { services } = await renderNote(['Buy cat food']);
    await pressControl('Buy cat food');
    await fillField('Title', 'Food for Miso');
    services.writeFaults.fillDisk();

    await pressControl('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Food for Miso');
  });

  test('Mark as done completes a to-do', async () => {
    await renderNote(['Buy cat food']);

    await pressControl('Mark as done');

    await waitFor(() =>
      expect(screen.getByLabelText('Mark as done')).toBeChecked(),
    );
  });

  test('a to-do with a repeating reminder says that finishing it stops the repeat', async () => {
    await renderNote(['Take pills every day at 8am']);

    expect(screen.getByText('Finish and stop repeating')).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  test('correcting a sentence corrects its amount', async () => {
    await renderNote(['Taxi, fifty dollars']);

    await pressControl('Edit sentence 1');
    await fillField('Sentence', 'Taxi, fifteen dollars');
    await pressControl('Save');

    expect(await screen.findByText('−$15.00')).toBeOnTheScreen();
  });

  test('Split out removes the sentence from the timeline', async () => {
    await renderNote(['Buy cat food', 'the salmon one']);

    await pressControl('Split out sentence 2');

    await waitFor(() =>
      expect(screen.queryByText('the salmon one')).not.toBeOnTheScreen(),
    );
  });

  test('Split out is disabled on the only sentence', async () => {
    await renderNote(['Buy cat food']);

    expect(screen.getByLabelText('Split out sentence 1')).toBeDisabled();
  });

  test('a phone number has no line break opportunity', async () => {
    await renderNote(['Buy cat food', 'The shop is on +1 555 0100 123']);

    const [phoneNumber] = screen.getByText(/\+1 555 0100 123/).children;
    expect(phoneNumber).toContain('+1\u00A0555\u00A00100\u00A0123');
  });

  test('a typed sentence joins the timeline', async () => {
    await renderNote(['Buy cat food']);

    await typeNote('the salmon one');

    expect(await screen.findByText('2 merged')).toBeOnTheScreen();
  });

  test('a note with 50 sentences says that the next went into a new note', async () => {
    await renderNote(Array(50).fill('An idea for the novel'));

    await typeNote('The storm comes in chapter two');

    expect(
      await screen.findByText(
        'This note is full, so that went into a new one.',
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Call the plumber today at 8am', /No reminder was set/],
    ['Paid $25,000,000 for the sofa', /between 0.01 and 10,000,000/],
  ])('"%s" has the warning %s', async (text, warning) => {
    await renderNote([text]);

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('Navigate opens the platform’s maps app', async () => {
    const { services } = await renderNote(['The vet is at 18 Oak Street']);

    await pressControl('Navigate');

    expect(services.deviceLog.listValues('openUrl')).toEqual([
      Platform.select({
        ios: 'maps://?q=18%20Oak%20Street',
        android: 'geo:0,0?q=18%20Oak%20Street',
      }),
    ]);
  });

  test('Call asks which of several numbers to dial', async () => {
    const { services } = await renderNote([
      'Call Lena on 555-0142 or 555-0177',
    ]);

    await pressControl('Call');
    await pressControl('555-0177');

    expect(services.deviceLog.listValues('openUrl')).toEqual(['tel:5550177']);
  });

  test('Add to calendar passes the note’s title and time', async () => {
    const { services } = await renderNote(['Dentist tomorrow at 3pm']);

    await pressControl('Add to calendar');

    expect(services.deviceLog.listValues('presentEvent')).toMatchObject([
      { title: 'Dentist', startAt: Date.parse('2027-01-14T15:00') },
    ]);
  });

  test('Share as text opens the share sheet', async () => {
    const { services } = await renderNote(['Buy cat food']);

    await pressControl('More');
    await pressControl('Share as text');

    expect(services.deviceLog.listValues('shareText')).toEqual([
      'Buy cat food',
    ]);
  });

  test('a denied camera links to the system settings', async () => {
    const { services } = await renderNote(['Buy cat food']);
    services.photoPicker.setStatus('cameraDenied');

    await pressControl('Add photo');
    await pressControl('Take a photo');
    await pressControl('Open Settings');

    expect(services.deviceLog.listValues('openSettings')).toEqual(['app']);
  });

  test('Organize files a note that was captured with AI off', async () => {
    const services = await createTestServices({
      settings: { aiEnabled: false },
    });
    await renderNote(['buy cat food'], { services });
    await act(() => services.settings.update({ aiEnabled: true }));

    await pressControl('Organize');

    expect(
      await screen.findByLabelText('Move from Shopping'),
    ).toBeOnTheScreen();
  });
});

describe('merge and delete', () => {
  test('a note can be merged into a note found by search', async () => {
    const services = await createTestServices();
    await createNote(services, ['Renew the passport']);
    await renderNote(['Buy cat food'], { services });

    await pressControl('More');
    await pressControl('Merge into another note');
    await fillField('Find a note', 'passport');
    await pressControl(/^Renew the passport/);
    await pressControl('Merge');

    expect(await screen.findByText('Merged into this note')).toBeOnTheScreen();
  });

  test('the screen follows its note through two merges', async () => {
    const services = await createTestServices();
    const second = await createNote(services, ['Renew the passport']);
    const third = await createNote(services, ['Paint the hallway']);
    const { note: first } = await renderNote(['Buy cat food'], { services });

    await act(() => services.notes.mergeNotes(first.id, second.id));
    await screen.findByText('2 merged');
    await act(() => services.notes.mergeNotes(second.id, third.id));

    expect(await screen.findByText('3 merged')).toBeOnTheScreen();
  });

  test('a note that is deleted while open says so', async () => {
    const { services, note } = await renderNote(['Buy cat food']);

    await act(() => services.notes.deleteNote(note.id));

    expect(await screen.findByText('This note was deleted')).toBeOnTheScreen();
  });

  test('a confirmed Delete returns to Home without the note', async () => {
    await renderNote(['Buy cat food']);

    await pressControl('More');
    await pressControl('Delete');
    await pressControl('Delete note');

    expect(await screen.findByText('What’s on your mind?')).toBeOnTheScreen();
  });
});
