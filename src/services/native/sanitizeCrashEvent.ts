import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { AppError } from '../../models/errors';
import { getNativeErrorCode } from './nativeErrorCode';

/** SQLite, zod and file system messages can quote user content, so only AppError messages are sent. */
function describeError(error: unknown): string {
  if (error instanceof AppError) return error.message;
  const code = getNativeErrorCode(error);
  return typeof code === 'number' ? `Message omitted: code=${code}` : 'Message omitted';
}

/** A stack string starts with `message`, whose lines Sentry can mistake for frames. */
function isCodeFrame(frame: StackFrame, message: string): boolean {
  if (frame.platform === 'java' || frame.platform === 'cocoa') return true;
  const [, ...continuationLines] = message.split('\n');
  return frame.colno !== undefined && !continuationLines.some(line => line.includes(frame.function ?? ''));
}

function sanitizeException(exception: Exception, description: string): Exception {
  const { type, mechanism, stacktrace, value: message = '' } = exception;
  const frames = stacktrace?.frames?.filter(frame => isCodeFrame(frame, message));
  return { type, mechanism, value: description, stacktrace: frames?.length ? { frames } : undefined };
}

/** Copies an allowlist of fields from `event`, so a field that a later SDK version adds is not sent. */
export function sanitizeCrashEvent(event: ErrorEvent, hint: { originalException?: unknown }): ErrorEvent {
  const description = describeError(hint.originalException);
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os, device: { manufacturer: device?.manufacturer, model: device?.model } },
    exception: { values: event.exception?.values?.map(value => sanitizeException(value, description)) },
  };
}
