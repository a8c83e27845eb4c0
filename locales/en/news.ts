export const news = {
  title: 'News',
  alert: 'Alert',
  unread: 'Unread',
  empty: 'No news yet',
  emptyHint: 'Announcements from the management company will appear here.',
  staffEmptyHint: 'Tell residents what is happening in the complex.',
  until: 'Until {{time}}',
  form: {
    createTitle: 'New post',
    editTitle: 'Edit post',
    title: 'Title',
    body: 'Text',
    image: 'Image',
    isAlert: 'Alert',
    isAlertHint: 'Pinned at the top and sent as a notification',
    alertEndsAt: 'Unpin on',
    publish: 'Publish',
    published: 'Post published',
    deleteTitle: 'Delete this post?',
    deleteMessage: 'Residents will no longer see it.',
    deleted: 'Post deleted',
  },
  notifications: { alert: { title: 'Important: {{title}}', body: '{{excerpt}}' } },
};

export const newsErrors = { alertEndInPast: 'The end of the alert must be in the future' };
