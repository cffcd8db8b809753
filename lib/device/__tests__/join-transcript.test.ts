import assert from 'node:assert/strict';
import { test } from 'node:test';

import { joinTranscript, type RecognitionResult } from '@/lib/device/join-transcript';

const buildInterim = (text: string): RecognitionResult => ({ text, isFinal: false });
const buildFinal = (text: string): RecognitionResult => ({ text, isFinal: true });

test('joinTranscript replaces interim text with the final result', () => {
  const results = [buildInterim('panel'), buildInterim('panel be'), buildFinal('Panel B.')];

  assert.equal(joinTranscript(results), 'Panel B.');
});

test('joinTranscript appends each final segment, with one space between them', () => {
  const results = [
    buildFinal('Panel B terminated.'),
    buildInterim(' ground'),
    buildFinal(' Ground bar added.'),
  ];

  assert.equal(joinTranscript(results), 'Panel B terminated. Ground bar added.');
});

test('joinTranscript keeps segments that differ by one word', () => {
  const results = [buildFinal('Port 1 passed.'), buildFinal('Port 2 passed.')];

  assert.equal(joinTranscript(results), 'Port 1 passed. Port 2 passed.');
});

test('joinTranscript keeps a segment whose last word only begins a word of the next', () => {
  assert.equal(joinTranscript([buildFinal('Port 1'), buildFinal('Port 12')]), 'Port 1 Port 12');
});

test('joinTranscript does not repeat segments that a later final result includes', () => {
  const results = [
    buildFinal('Panel B terminated'),
    buildFinal('ground bar added'),
    buildFinal('Panel B terminated. Ground bar added.'),
  ];

  assert.equal(joinTranscript(results), 'Panel B terminated. Ground bar added.');
});

test('joinTranscript keeps interim text that restarts after a pause', () => {
  const results = [
    buildInterim('Panel B is terminated'),
    buildInterim('Ground'),
    buildFinal('Ground bar added'),
  ];

  assert.equal(joinTranscript(results), 'Panel B is terminated Ground bar added');
});

test('joinTranscript treats a slightly shorter interim result as a revision', () => {
  const results = [buildInterim('ran cat six a to the rack'), buildInterim('Ran Cat6A to the rack')];

  assert.equal(joinTranscript(results), 'Ran Cat6A to the rack');
});

test('joinTranscript lets a final result turn spoken digits into a number', () => {
  assert.equal(joinTranscript([buildInterim('four eight two one three'), buildFinal('48213')]), '48213');
});

test('joinTranscript keeps the interim text when the final result is empty', () => {
  assert.equal(joinTranscript([buildInterim('Rack labelled'), buildFinal('')]), 'Rack labelled');
});

test('joinTranscript keeps a trailing interim result', () => {
  assert.equal(
    joinTranscript([buildFinal('Rack labelled.'), buildInterim('Door closed')]),
    'Rack labelled. Door closed',
  );
});
