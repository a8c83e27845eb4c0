import { readSettings } from './settings';

const SECRET = 'a secret of thirty-two characters';
const environment = {
  HASH_SECRET: SECRET,
  PAYMENT_GATEWAY_SECRET: SECRET,
  PUSH_GATEWAY_SECRET: SECRET,
  SMS_GATEWAY_SECRET: SECRET,
  SMTP_URL: 'smtps://user:password@mail.kalitka.example',
  PAYMENT_GATEWAY_URL: 'https://pay.kalitka.example',
  PUSH_GATEWAY_URL: 'https://push.kalitka.example',
  SMS_GATEWAY_URL: 'https://sms.kalitka.example',
  MAIL_FROM: 'noreply@kalitka.example',
  FEEDBACK_EMAIL: 'developers@kalitka.example',
};

test('complete settings are accepted', () => {
  expect(readSettings(environment)).toEqual(environment);
});

test('every missing setting is named', () => {
  expect(() =>
    readSettings({ ...environment, HASH_SECRET: undefined, MAIL_FROM: undefined }),
  ).toThrow(/HASH_SECRET.*MAIL_FROM/);
});

test.each(['PAYMENT_GATEWAY_URL', 'PUSH_GATEWAY_URL', 'SMS_GATEWAY_URL'])(
  '%s must use TLS',
  (name) => {
    expect(() =>
      readSettings({ ...environment, [name]: 'http://gateway.kalitka.example' }),
    ).toThrow(name);
  },
);

test('SMTP without TLS is refused, and its password is not quoted', () => {
  expect(() =>
    readSettings({ ...environment, SMTP_URL: 'smtp://user:password@mail.kalitka.example' }),
  ).toThrow(
    /^Invalid settings: "SMTP_URL" must start with smtps:\/\/ or contain requireTLS=true\.$/,
  );
});
