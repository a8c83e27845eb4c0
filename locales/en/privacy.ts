export const privacy = {
  title: 'Privacy policy',
  sendEmail: 'Write an e-mail',
  operator: {
    title: 'Who holds your data',
    body: '{{name}}, {{address}}. Write to {{email}} with any question about it.',
  },
  data: {
    title: 'What is stored',
    body: 'Your name, e-mail address and phone number; your apartments; bills, payments and orders; requests with their photos and comments; meter readings; your votes; passes with guests’ names and number plates, and their entries; which news you have opened; your language, notification settings and your phone’s push address; messages to the developers, with the app version and phone model.\n\nYour password is stored only as a hash. Card details go to the payment service and never reach Kalitka. Photos are saved without their location. What the app keeps on your phone is encrypted.',
  },
  readers: {
    title: 'Who sees it',
    body: 'The management company’s staff see your name, contact and apartment, and your bills, payments, requests, readings and passes. They see neither how you voted nor what you ordered from a partner.\n\nOther residents of your apartment see its bills, meters and passes, but not your requests, payments or vote.\n\nGuards see a guest’s name, number plate and the apartment they are going to. A partner sees your paid orders from them, with your name, address and contact.',
  },
  processors: {
    title: 'Services that handle it',
    body: 'Google Firebase stores the data. The operator’s e-mail, SMS and push providers deliver codes and messages, and its payment service takes payments. Sentry receives crash reports with the app version and phone model, without your name, contacts or texts. There is no advertising and no tracking.',
  },
  retention: {
    title: 'How long it is kept',
    body: 'Codes: 10 minutes. Notifications: 90 days. The entry log and expired passes: 180 days. Everything else stays until you delete your account. A request taken by phone from someone without an account keeps their name and number until they write to {{email}}. Backups keep deleted data until they expire.',
  },
  rights: {
    title: 'Your choices',
    body: 'You can change your name and contacts, and delete your account, under More, in your profile. Payments, readings, votes and the record of requests then stay without your name. For a copy of your data, write to {{email}}.',
  },
};
