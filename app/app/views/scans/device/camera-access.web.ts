/** expo-image-picker always reports "granted" on the web, so the browser is asked. Not every browser can answer. */
export async function isCameraDenied(): Promise<boolean> {
  const permission = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
  return permission?.state === 'denied';
}

export const askForCamera = async (): Promise<boolean> => !(await isCameraDenied());
