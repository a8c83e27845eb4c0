import { scrubEvent } from './scrubEvent';

test.each([
  'anna@kalitka.example',
  '+7 900 000-11-22',
  '482719',
  'Смирнова',
  'eyJhbGciOiJub25lIn0.eyJ1aWQiOiJyZXNpZGVudCJ9.c2lnbmF0dXJl',
])('%s does not reach Sentry', (value) => {
  const event = {
    message: value,
    user: { email: value },
    request: { url: value },
    extra: { value },
    breadcrumbs: [{ message: value }],
    exception: { values: [{ value: `Cannot read ${value}` }] },
  };

  expect(JSON.stringify(scrubEvent(event))).not.toContain(value);
});

test("the app version and the error's type reach Sentry", () => {
  expect(
    scrubEvent({
      release: 'kalitka@1.0.0',
      exception: { values: [{ type: 'TypeError', value: 'x is undefined' }] },
    }),
  ).toMatchObject({
    release: 'kalitka@1.0.0',
    exception: { values: [{ type: 'TypeError', value: 'x is undefined' }] },
  });
});
