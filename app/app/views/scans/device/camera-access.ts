import {
  getCameraPermissionsAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export const isCameraDenied = async (): Promise<boolean> =>
  (await getCameraPermissionsAsync()).status === PermissionStatus.DENIED;

export const askForCamera = async (): Promise<boolean> => (await requestCameraPermissionsAsync()).granted;
