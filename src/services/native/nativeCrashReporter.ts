import { captureException, init as initializeSentry, type ReactNativeOptions } from '@sentry/react-native';
import type { CrashReporter } from '../crashReporter';
import { sanitizeCrashEvent } from './sanitizeCrashEvent';

// Native crashes bypass beforeSend, so these options disable collection at its source. Sample rates are
// omitted because a rate of 0 still installs tracing and replay.
const ERRORS_ONLY_OPTIONS: ReactNativeOptions = {
  sendDefaultPii: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableMemoryIntrospection: false,

  maxBreadcrumbs: 0,
  enableAutoBreadcrumbTracking: false,
  enableActivityLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,

  enableAutoSessionTracking: false,
  enableAppHangTracking: false,
  enableAutoPerformanceTracing: false,
  sendClientReports: false,

  // A crash is sent from this cache at the next launch, so 1 is the smallest usable size.
  maxCacheItems: 1,
};

/** Without `dsn`, Sentry is not initialized. Do not add Sentry.wrap: it records the text of touched views. */
export function createNativeCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  initializeSentry({ ...ERRORS_ONLY_OPTIONS, dsn, beforeSend: sanitizeCrashEvent });
  return {
    reportError(error) {
      captureException(error);
    },
  };
}
