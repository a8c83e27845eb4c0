export const drafts = {
  draft: 'Черновик',
  waiting: 'Отправим, когда появится связь',
  sending: 'Отправляется…',
  refused: 'Не отправлено',
  discard: 'Удалить',
  discardTitle: 'Удалить черновик?',
  discardMessage: 'Он исчезнет с телефона и не будет отправлен.',
  queued: 'Сохранено. Отправим, когда появится связь.',
};

export const draftsErrors = {};
