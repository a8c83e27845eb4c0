export const drafts = {
  draft: 'Draft',
  waiting: 'Sends when you are online',
  sending: 'Sending…',
  refused: 'Not sent',
  discard: 'Discard',
  discardTitle: 'Discard this draft?',
  discardMessage: 'It will be removed from the phone and will not be sent.',
  queued: 'Saved. It will be sent when you are online.',
};
