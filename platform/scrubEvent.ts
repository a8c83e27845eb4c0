import type { ErrorEvent } from '@sentry/react-native';

/** E-mail addresses, numbers of six or more digits (phones, codes, accounts), tokens, and Cyrillic text (names, messages). */
const PERSONAL_DATA_PATTERN = /[^\s@]+@[^\s@]+|\+?\d(?:[\s()-]*\d){5,}|[\w.-]{40,}|[А-ЯЁа-яё]+/g;

function scrubText(text: string | undefined): string | undefined {
  return text?.replace(PERSONAL_DATA_PATTERN, '[removed]');
}

/** Leaves the error's type, its stack, the app version and the device model. */
export function scrubEvent({
  user: _user,
  request: _request,
  extra: _extra,
  breadcrumbs: _breadcrumbs,
  ...event
}: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: scrubText(event.message),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: scrubText(exception.value),
      })),
    },
  };
}
