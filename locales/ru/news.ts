export const news = {
  title: 'Новости',
  alert: 'Важно',
  unread: 'Не прочитано',
  empty: 'Новостей пока нет',
  emptyHint: 'Здесь появятся объявления управляющей компании.',
  staffEmptyHint: 'Расскажите жителям, что происходит в комплексе.',
  until: 'Действует до: {{time}}',
  form: {
    createTitle: 'Новая запись',
    editTitle: 'Редактирование',
    title: 'Заголовок',
    body: 'Текст',
    image: 'Изображение',
    isAlert: 'Важное объявление',
    isAlertHint: 'Закрепим сверху и пришлём уведомление',
    alertEndsAt: 'Когда открепить',
    publish: 'Опубликовать',
    published: 'Запись опубликована',
    deleteTitle: 'Удалить запись?',
    deleteMessage: 'Жители больше не увидят её.',
    deleted: 'Запись удалена',
  },
  notifications: { alert: { title: 'Важно: {{title}}', body: '{{excerpt}}' } },
};

export const newsErrors = { alertEndInPast: 'Время окончания должно быть в будущем' };
