import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. A locked screen would suspend the app in the middle of its work. */
export function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
