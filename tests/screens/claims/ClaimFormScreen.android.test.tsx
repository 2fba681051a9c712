import { act, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '~/i18n';

import { buildClaim } from '../../support/cannedApi';
import {
  attachReceipt,
  getStoredFiles,
  openNewClaim,
  selectDocumentSource,
} from '../../support/claimScreens';
import { pressControl, typeText } from '../../support/controls';
import { createDeferred } from '../../support/createDeferred';
import { createFakeServices, type FakeServices } from '../../support/createFakeServices';
import { renderApp, restartApp } from '../../support/renderApp';

const DRAFT_ROW_LABEL = /^Farmasi Cahaya, Draft/;

/** Restarts from a copy of the storage, so that no unmount handler can save anything. */
async function killAndRestartApp(services: FakeServices) {
  const nextServices = createFakeServices();
  for (const storageName of ['keyValueStorage', 'secureStorage'] as const) {
    services[storageName].items.forEach((value, key) =>
      nextServices[storageName].items.set(key, value),
    );
  }
  await restartApp(nextServices);
}

describe('autosave', () => {
  test('keeps the fields when Android restarts the app while the picker is open', async () => {
    const { services } = await openNewClaim();
    services.filePicker.pickImages.mockReturnValue(createDeferred<string[]>().promise);
    typeText('Provider name', 'Farmasi Cahaya');
    await selectDocumentSource(/^Choose from photos/);
    await waitFor(() => expect(services.filePicker.pickImages).toHaveBeenCalled());

    await killAndRestartApp(services);

    await pressControl(DRAFT_ROW_LABEL);
    await pressControl('Edit draft');
    expect(screen.getByLabelText('Provider name')).toHaveDisplayValue('Farmasi Cahaya');
  });

  test('saves when the app moves to the background', async () => {
    const { services } = await openNewClaim();
    typeText('Provider name', 'Farmasi Cahaya');

    await act(async () => services.appLifecycle.setState('background'));

    await killAndRestartApp(services);
    expect(await screen.findByLabelText(DRAFT_ROW_LABEL)).toBeOnTheScreen();
  });

  test('saves when the member leaves straight after typing', async () => {
    await openNewClaim();
    typeText('Provider name', 'Farmasi Cahaya');

    await pressControl('Back');

    expect(await screen.findByLabelText(DRAFT_ROW_LABEL)).toBeOnTheScreen();
  });

  test('leaves no draft after a cancelled picker on an untouched form', async () => {
    const { services } = await openNewClaim();
    services.filePicker.pickImages.mockResolvedValue([]);
    await selectDocumentSource(/^Choose from photos/);
    await waitFor(() => expect(services.filePicker.pickImages).toHaveBeenCalled());

    await pressControl('Back');

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
  });

  test('creates no draft for a returned claim that is only opened', async () => {
    await renderApp({ claims: [buildClaim({ status: 'returned' })] });
    await pressControl('1 claim needs your correction');
    await pressControl('Edit and resubmit');

    await pressControl('Back');

    await screen.findByText('Progress');
    expect(screen.queryByLabelText('Discard changes')).toBeNull();
  });

  test('asks before leaving changes that could not be saved', async () => {
    const { services } = await openNewClaim();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    typeText('Provider name', 'Farmasi Cahaya');
    await screen.findByText('Not saved');

    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('documents', () => {
  test('stores the re-encoded copy of a picked photo', async () => {
    const { services } = await openNewClaim();

    await attachReceipt();

    expect(getStoredFiles(services)).toEqual(['JPEG of library photo']);
  });

  test('keeps the draft and stores no original when the image encoder fails', async () => {
    const { services } = await openNewClaim();
    services.imageEncoder.encodeImage.mockRejectedValue(new Error('Unsupported HEIC image'));
    typeText('Provider name', 'Farmasi Cahaya');

    await selectDocumentSource(/^Choose from photos/);

    expect(await screen.findByText(i18n.t('errors.unreadable_image'))).toBeOnTheScreen();
    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
    expect(getStoredFiles(services)).toEqual([]);
  });

  test.each([
    [0, 'The file is empty. Attach another copy.'],
    [10_485_761, 'That file is too large. The limit is 10 MB.'],
  ])('refuses a PDF of %i bytes with the reason', async (bytes, expectedMessage) => {
    const { services } = await openNewClaim();
    services.filePicker.pickPdf.mockResolvedValue({
      uri: 'file:///bill.pdf',
      fileName: 'bill.pdf',
      bytes,
    });

    await selectDocumentSource(/^Attach a PDF/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('does not count a supporting document as the receipt', async () => {
    await openNewClaim();
    await pressControl('Add your receipt');
    await pressControl('Supporting document');
    await pressControl(/^Attach a PDF/);
    await screen.findByLabelText('View supporting document');

    await pressControl('Submit');

    expect(await screen.findByText('Add at least one receipt')).toBeOnTheScreen();
  });

  test('disables Submit until the picker has delivered its files', async () => {
    const { services } = await openNewClaim();
    services.filePicker.pickImages.mockReturnValue(createDeferred<string[]>().promise);

    await selectDocumentSource(/^Choose from photos/);

    expect(await screen.findByLabelText('Preparing file')).toBeOnTheScreen();
    expect(screen.getByLabelText('Submit')).toBeDisabled();
  });

  test('offers no ninth document', async () => {
    const { services } = await openNewClaim();
    const uris = Array.from({ length: 8 }, () => services.fileStorage.createTemporaryFile('photo'));
    services.filePicker.pickImages.mockResolvedValue(uris);

    await selectDocumentSource(/^Choose from photos/);

    await screen.findByText('8 of 8');
    expect(screen.queryByLabelText('Add a document')).toBeNull();
  });

  test('removes a file after a confirmation', async () => {
    const { services } = await openNewClaim();
    await attachReceipt();
    await pressControl('Remove receipt');

    await pressControl('Remove file');

    await waitFor(() => expect(getStoredFiles(services)).toEqual([]));
  });
});
