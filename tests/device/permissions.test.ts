import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { createDevicePermissions } from '@/lib/device/permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    getSpeechRecognizerPermissionsAsync: jest.fn(),
    requestSpeechRecognizerPermissionsAsync: jest.fn(),
  },
}));

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['camera', getCameraPermissionsAsync, requestCameraPermissionsAsync],
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
  [
    'speech',
    ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync,
    ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync,
  ],
] as const)('the %s permission', (name, getPermission, requestPermission) => {
  const permissions = createDevicePermissions();

  test('is checked without a prompt', async () => {
    jest.mocked(getPermission).mockResolvedValue({ granted: false } as never);

    expect(await permissions.isGranted(name)).toBe(false);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('is not requested again once granted', async () => {
    jest.mocked(getPermission).mockResolvedValue({ granted: true } as never);

    expect(await permissions.requestPermission(name)).toBe(true);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test.each([true, false])('follows the answer %s to the prompt', async (granted) => {
    jest.mocked(getPermission).mockResolvedValue({ granted: false } as never);
    jest.mocked(requestPermission).mockResolvedValue({ granted } as never);

    expect(await permissions.requestPermission(name)).toBe(granted);
  });
});
