import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseExifTimestamp } from '@/lib/photos/exif-time';

process.env.TZ = 'America/Los_Angeles';

test('an EXIF time keeps its own offset', () => {
  const timestamp = parseExifTimestamp({ exifDateTime: '2023:07:03 15:26:20', exifOffset: '-04:00' });

  assert.equal(timestamp, '2023-07-03T15:26:20.000-04:00');
});

for (const exifOffset of [undefined, '   :  ']) {
  test(`with exifOffset "${exifOffset}", the time takes the phone's offset on that date`, () => {
    const timestamp = parseExifTimestamp({ exifDateTime: '2023:07:03 15:26:20', exifOffset });

    assert.equal(timestamp, '2023-07-03T15:26:20.000-07:00');
  });
}

for (const exifDateTime of [
  undefined,
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2023:02:30 10:00:00',
  '2023:07:03 25:00:00',
]) {
  test(`exifDateTime "${exifDateTime}" gives no time`, () => {
    assert.equal(parseExifTimestamp({ exifDateTime, exifOffset: '-04:00' }), undefined);
  });
}
