import { allowedPartOf } from '@rollbook/core/crashes/allow-list';
import { RELAY } from '@rollbook/core/crashes/api';
import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SERVER_URL } from '@/src/services/server-url';

/** Starts the SDK with nothing but its error handlers, and returns the function that reports a caught error. */
export function startSentry(): (error: unknown) => void {
  Sentry.init({
    dsn: `${SERVER_URL.replace('://', '://rollbook@')}${RELAY.dsnPath}`,
    release: `rollbook@${Constants.expoConfig?.version}`,
    environment: Platform.OS,
    defaultIntegrations: [
      Platform.OS === 'web' ? Sentry.browserGlobalHandlersIntegration() : Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
    ],
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: (event) => allowedPartOf(event) as Sentry.ErrorEvent | null,
  });
  return (error) => void Sentry.captureException(error);
}
