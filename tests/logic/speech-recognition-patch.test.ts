// These read the installed native source, so they fail when an upgrade loses the patch in patches/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const LIBRARY_DIRECTORY = 'node_modules/expo-speech-recognition';
const KOTLIN_DIRECTORY = `${LIBRARY_DIRECTORY}/android/src/main/java/expo/modules/speechrecognition`;

const swiftRecognizer = readFileSync(`${LIBRARY_DIRECTORY}/ios/ExpoSpeechRecognizer.swift`, 'utf8');
const kotlinService = readFileSync(`${KOTLIN_DIRECTORY}/ExpoSpeechService.kt`, 'utf8');
const kotlinStreamer = readFileSync(`${KOTLIN_DIRECTORY}/DelayedFileStreamer.kt`, 'utf8');

test('iOS fails before it makes a request when the locale has no on-device model', () => {
  const guardBeforeRequest =
    /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{[^}]*return\s*\}\s*do \{\s*let request = /;

  assert.match(swiftRecognizer, guardBeforeRequest);
});

test('iOS passes requiresOnDeviceRecognition to every request', () => {
  // Four spaces is the indentation of the function's body, outside any condition.
  assert.match(
    swiftRecognizer,
    /^ {4}request\.requiresOnDeviceRecognition = options\.requiresOnDeviceRecognition$/m,
  );
});

test('Android uses the on-device recogniser when requiresOnDeviceRecognition is true', () => {
  assert.match(
    kotlinService,
    /options\.requiresOnDeviceRecognition == true -> \{\s*SpeechRecognizer\.createOnDeviceSpeechRecognizer/,
  );
});

test('Android logs no transcript and no vocabulary', () => {
  const logCalls = kotlinService.match(/\b(log|Log\.\w)\(.*/g) ?? [];

  assert.notEqual(logCalls.length, 0);
  assert.deepEqual(
    logCalls.filter((call) => /\$\{?(results|partial|segment|nonEmptyStrings|strings(?!\.size))/.test(call)),
    [],
  );
});

test('Android catches every exception of the audio decoder', () => {
  assert.match(kotlinStreamer, /extractor\.release\(\)[^}]*(\/\/.*\s*)*\} catch \(e: Exception\)/);
});
