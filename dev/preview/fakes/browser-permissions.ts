/** Set the localStorage item `denied:camera` or `denied:microphone` to try a refused permission. */
export function isPermissionDenied(permission: 'camera' | 'microphone'): boolean {
  return localStorage.getItem(`denied:${permission}`) !== null;
}
