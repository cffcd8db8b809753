import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking } from 'react-native';

import type { PermissionName, Permissions } from '@/lib/services/permissions';

interface PermissionMethods {
  get(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

const PERMISSION_METHODS: Record<PermissionName, PermissionMethods> = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  // Android has no such permission, and always reports it as granted.
  speech: {
    get: () => ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync(),
    request: () => ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync(),
  },
};

export function createDevicePermissions(): Permissions {
  async function isGranted(name: PermissionName): Promise<boolean> {
    return (await PERMISSION_METHODS[name].get()).granted;
  }

  return {
    isGranted,
    // On Android a request can pause the activity even when the permission is already granted.
    requestPermission: async (name) =>
      (await isGranted(name)) || (await PERMISSION_METHODS[name].request()).granted,
    openSettings: () => Linking.openSettings(),
  };
}
