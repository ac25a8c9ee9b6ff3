import { platform, settings } from './settings';

async function loadCrashlytics(): Promise<((error: Error) => void) | null> {
  // Firebase throws as it loads when its native half is absent. Metro treats that as fatal, even inside a `try`.
  if (!settings.hasFirebase[platform]) return null;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}

const dropSilently = (): null => null;

// Loading it also installs its handler for uncaught errors.
const recorder = loadCrashlytics().catch(dropSilently);

export function reportCrash(error: unknown): void {
  recorder
    .then((record) => record?.(error instanceof Error ? error : new Error(String(error))))
    .catch(dropSilently);
}
