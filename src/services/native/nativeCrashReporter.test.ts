import * as Sentry from '@sentry/react-native';
import * as z from 'zod';
import { AppError } from '../../models/errors';
import { createNativeCrashReporter } from './nativeCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.invalid/1';
const USER_CONTENT = /Tidal Drift|torch|Doe|reef\.jpg/;
const SAVE_FRAME = { function: 'savePour', filename: 'app:///main.jsbundle', lineno: 1, colno: 4200 };

function getSentryOptions() {
  createNativeCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
}

/** Reports `error`, and returns what beforeSend retains of the event that Sentry builds for it. */
function getSentEvent(error, { frames = [SAVE_FRAME], ...eventFields } = {}) {
  createNativeCrashReporter(DSN).reportError(error);
  const [originalException] = Sentry.captureException.mock.lastCall;
  const exception = {
    type: originalException.name,
    value: originalException.message,
    stacktrace: { frames },
  };
  const [{ beforeSend }] = Sentry.init.mock.lastCall;
  return beforeSend({ exception: { values: [exception] }, ...eventFields }, { originalException });
}

describe('configuration', () => {
  it.each([undefined, ''])('does not use Sentry when the DSN is %j', dsn => {
    createNativeCrashReporter(dsn).reportError(new Error('Write failed'));
    expect(Sentry.init).not.toHaveBeenCalled();
    expect(Sentry.captureException).not.toHaveBeenCalled();
  });

  it('disables screenshots, view hierarchy, PII, breadcrumbs and sessions', () => {
    expect(getSentryOptions()).toMatchObject({
      attachScreenshot: false,
      attachViewHierarchy: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableUserInteractionBreadcrumbs: false,
      enableAutoSessionTracking: false,
    });
  });

  it('sets no tracing, profiling or replay sample rate', () => {
    expect(Object.keys(getSentryOptions()).filter(name => name.includes('Sample'))).toEqual([]);
  });
});

describe('a failed save', () => {
  it.each([
    ['SQLite', new Error('[op-sqlite] sqlite query error: near "Tidal Drift": syntax error')],
    ['zod', z.strictObject({}).safeParse({ 'Sold to Doe': 1, 'Needs more torch': 1 }).error],
    ['file system', new Error("ENOENT: no such file or directory, open '/photos/reef.jpg'")],
  ])('sends no title, note, buyer or file name from a %s error', (_source, error) => {
    expect(error.message).toMatch(USER_CONTENT);
    expect(JSON.stringify(getSentEvent(error))).not.toMatch(USER_CONTENT);
  });

  it('omits event fields that are not on the allowlist', () => {
    const event = getSentEvent(new Error('Write failed'), {
      message: 'Tidal Drift',
      extra: { __serialized__: { notes: 'Needs more torch' } },
      breadcrumbs: [{ message: 'reef.jpg' }],
      user: { username: 'Doe' },
      tags: { title: 'Tidal Drift' },
      contexts: { device: { name: "Doe's phone" }, state: { title: 'Tidal Drift' } },
    });
    expect(JSON.stringify(event)).not.toMatch(USER_CONTENT);
  });

  it.each([
    ['More torch, 1/2 cup', { function: 'More torch, 1', filename: '/2 cup' }],
    ['at Doe (studio:10:30)', { function: 'Doe', filename: 'studio', lineno: 10, colno: 30 }],
  ])('omits the stack frame parsed from the message line %j', (line, messageFrame) => {
    const event = getSentEvent(new Error(`Write failed\n${line}`), { frames: [SAVE_FRAME, messageFrame] });
    expect(event.exception.values[0].stacktrace.frames).toEqual([SAVE_FRAME]);
  });

  it('omits the message of an error that is linked to an AppError', () => {
    const event = getSentEvent(new AppError('unexpected', 'Write failed'), {
      exception: { values: [{ value: 'Write failed' }, { value: 'reef.jpg' }] },
    });
    expect(JSON.stringify(event)).not.toMatch(USER_CONTENT);
  });

  it('sends the message of an AppError', () => {
    const event = getSentEvent(new AppError('storageFull', 'File write failed: code=ENOSPC'));
    expect(event.exception.values[0].value).toBe('File write failed: code=ENOSPC');
  });

  it('sends a numeric SQLite result code', () => {
    const event = getSentEvent(Object.assign(new Error('Tidal Drift'), { code: 19 }));
    expect(event.exception.values[0].value).toBe('Message omitted: code=19');
  });

  it('sends the release, error type and stack', () => {
    expect(getSentEvent(new TypeError('Tidal Drift'), { release: '1.0.0' })).toMatchObject({
      release: '1.0.0',
      exception: { values: [{ type: 'TypeError', stacktrace: { frames: [SAVE_FRAME] } }] },
    });
  });
});
