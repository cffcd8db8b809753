import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createFakeServices } from '@/dev/fake-services';
import { markupContentSchema, serializeMarkupContent } from '@/lib/markup/markup-content';
import { createProfileStore } from '@/stores/profile-store';
import { exportSignedPdf } from '@/tests/support/export-signed-pdf';
import { launchJobServices } from '@/tests/support/job-services';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format-1');
const JOB_ID = 'job-1';
const storedValues = JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, 'key-values.json'), 'utf8'));
const storedRecord = storedValues[`record:${JOB_ID}`];

async function launchOnFixture() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(storedValues))
    await services.keyValueStorage.setItem(key, JSON.stringify(value));
  const documentDirectory = path.join(FIXTURE_DIRECTORY, 'documents');
  for (const entry of readdirSync(documentDirectory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const filePath = path.join(entry.parentPath, entry.name);
    const relativePath = path.relative(documentDirectory, filePath).replaceAll(path.sep, '/');
    await services.files.writeFile(
      services.files.getUri(relativePath),
      new Uint8Array(readFileSync(filePath)),
    );
  }
  return launchJobServices(services);
}

test('a version 1 record opens with every field', async () => {
  const { jobs } = await launchOnFixture();

  assert.deepEqual(await jobs.loadJob(JOB_ID), storedRecord);
});

test('a version 1 profile opens with every field', async () => {
  const profileStore = createProfileStore(await launchOnFixture());

  await profileStore.loadProfile();

  assert.deepEqual(profileStore.state.getState(), storedValues.profile);
});

test('a version 1 annotations file opens with every annotation', async () => {
  const { files } = await launchOnFixture();
  const { annotationsUri } = storedRecord.captures.find((capture) => capture.type === 'markup');
  const storedContent = JSON.parse(await files.readText(files.getUri(annotationsUri)));

  const content = markupContentSchema.parse(storedContent);

  assert.deepEqual(JSON.parse(serializeMarkupContent(content)), storedContent);
});

test('a version 1 job exports with its three photos, its markup and the close-up', async () => {
  const { bytes } = await exportSignedPdf(await launchOnFixture(), { profile: storedValues.profile });

  assert.equal(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/DCTDecode/g).length,
    5,
  );
});
