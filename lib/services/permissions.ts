export type PermissionName = 'camera' | 'microphone' | 'speech';

export interface Permissions {
  /** Never shows a prompt. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system's prompt when it may still be shown. Resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
