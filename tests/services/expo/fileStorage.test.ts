import { File, Paths } from 'expo-file-system';

import { fileStorage } from '~/services/expo/fileStorage';

const PATH = 'drafts/user-1/claim-1/receipt.jpg';

function createTemporaryFile(content = 'receipt') {
  const file = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

test('importFile stores the content under the document directory and returns its size', async () => {
  const bytes = await fileStorage.importFile(createTemporaryFile('receipt').uri, PATH);

  expect(await new File(Paths.document, PATH).text()).toBe('receipt');
  expect(bytes).toBe(7);
});

test('listDirectory returns the names of the entries', async () => {
  await fileStorage.importFile(createTemporaryFile().uri, PATH);

  expect(await fileStorage.listDirectory('drafts/user-1')).toEqual(['claim-1']);
});

test('listDirectory returns nothing for a missing directory', async () => {
  expect(await fileStorage.listDirectory('drafts/user-2')).toEqual([]);
});

test('deleteDirectory removes the files inside it', async () => {
  await fileStorage.importFile(createTemporaryFile().uri, PATH);

  await fileStorage.deleteDirectory('drafts/user-1');

  expect(await fileStorage.hasFile(PATH)).toBe(false);
});

test("deleteTemporaryFiles removes a picker's copy", async () => {
  const file = createTemporaryFile();

  await fileStorage.deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});
