import assert from 'node:assert/strict';
import { test } from 'node:test';

import { imageMeta } from 'image-meta';

import { createFakeServices } from '@/dev/fake-services';
import { createJpegBytes } from '@/dev/images.fake';
import { removeLogo, saveLogo } from '@/lib/settings/logo';
import { createProfileStore } from '@/stores/profile-store';

const SQUARE_IMAGE = createJpegBytes({ width: 1000, height: 1000 });

/** A phone that already has a logo, at `firstLogoUri`. */
async function createContext() {
  const services = createFakeServices();
  const { editProfile, state } = createProfileStore(services);
  const pickFile = async (contents) => ({
    uri: await services.writeTemporaryFile('png', contents),
    name: 'logo.png',
  });
  const getLogoUri = () => state.getState().logoUri && services.files.getUri(state.getState().logoUri);
  const listFileUris = () => [...services.files.contents.keys()];
  await saveLogo(services, editProfile, await pickFile(SQUARE_IMAGE));
  return { services, editProfile, pickFile, getLogoUri, listFileUris, firstLogoUri: getLogoUri() };
}

test('the logo is a PNG under profile/', async () => {
  const { firstLogoUri } = await createContext();

  assert.match(firstLogoUri, /\/profile\/[\w-]+\.png$/);
});

test('a large logo is scaled down in proportion', async () => {
  const { services, editProfile, pickFile, getLogoUri } = await createContext();

  await saveLogo(services, editProfile, await pickFile(createJpegBytes({ width: 4000, height: 1000 })));

  const { width, height } = imageMeta(await services.files.readBytes(getLogoUri()));
  assert.deepEqual({ width, height }, { width: 720, height: 180 });
});

test('changing the logo leaves only the new file', async () => {
  const { services, editProfile, pickFile, getLogoUri, listFileUris, firstLogoUri } = await createContext();

  await saveLogo(services, editProfile, await pickFile(SQUARE_IMAGE));

  assert.notEqual(getLogoUri(), firstLogoUri);
  assert.deepEqual(listFileUris(), [getLogoUri()]);
});

test('removing the logo deletes its file', async () => {
  const { services, editProfile, getLogoUri, listFileUris } = await createContext();

  await removeLogo(services, editProfile);

  assert.equal(getLogoUri(), undefined);
  assert.deepEqual(listFileUris(), []);
});

test('a removal that cannot be stored keeps the file', async () => {
  const { services, editProfile, listFileUris, firstLogoUri } = await createContext();
  services.settings.storageWrites = 'fail';

  await assert.rejects(removeLogo(services, editProfile));

  assert.deepEqual(listFileUris(), [firstLogoUri]);
});

for (const [description, contents, expectedMessage] of [
  ['an empty file', new Uint8Array(), /empty/],
  ['text named logo.png', 'not an image', /isn’t an image/],
  ['a truncated image', SQUARE_IMAGE.slice(0, -2), /damaged/],
  ['a 144-megapixel image', createJpegBytes({ width: 12_000, height: 12_000 }), /110 megapixel/],
]) {
  test(`${description} is refused, and changes nothing`, async () => {
    const { services, editProfile, pickFile, listFileUris, firstLogoUri } = await createContext();

    await assert.rejects(saveLogo(services, editProfile, await pickFile(contents)), {
      userMessage: expectedMessage,
    });

    assert.deepEqual(listFileUris(), [firstLogoUri]);
  });
}

for (const [serviceName, methodName] of [
  ['files', 'readBytes'],
  ['imageProcessor', 'renderImage'],
  ['files', 'moveFile'],
  ['keyValueStorage', 'setItem'],
]) {
  test(`a failed ${methodName} keeps the previous logo and leaves no other file`, async (t) => {
    const { services, editProfile, pickFile, getLogoUri, listFileUris, firstLogoUri } = await createContext();
    const file = await pickFile(SQUARE_IMAGE);
    t.mock.method(services[serviceName], methodName, () => Promise.reject(new Error('injected failure')));

    await assert.rejects(saveLogo(services, editProfile, file));

    assert.equal(getLogoUri(), firstLogoUri);
    assert.deepEqual(listFileUris(), [firstLogoUri]);
  });
}

test('the new logo is saved even when the previous file cannot be deleted', async (t) => {
  const { services, editProfile, pickFile, getLogoUri, firstLogoUri } = await createContext();
  t.mock.method(services.files, 'deleteFile', () => Promise.reject(new Error('injected failure')));

  await saveLogo(services, editProfile, await pickFile(SQUARE_IMAGE));

  assert.notEqual(getLogoUri(), firstLogoUri);
});

test('both logo files exist while the profile is written, so stopping there loses neither', async () => {
  const { services, editProfile, pickFile, listFileUris } = await createContext();
  let logoFileCount;
  const observeEdit = (edit) => {
    logoFileCount = listFileUris().filter((uri) => uri.includes('/profile/')).length;
    return editProfile(edit);
  };

  await saveLogo(services, observeEdit, await pickFile(SQUARE_IMAGE));

  assert.equal(logoFileCount, 2);
});
