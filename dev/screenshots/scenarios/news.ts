import type { Scenario } from '@/dev/screenshots/types';

export const scenarios: Scenario[] = [
  {
    name: 'home',
    user: 'resident',
    runSteps: ({ captureStates }) => captureStates('home', () => Promise.resolve()),
  },
  {
    name: 'news-alert',
    user: 'neighbour',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates(
        'news-alert',
        async () => {
          await tapControl(t('inbox.title'));
          await tapControl('горячей воды');
        },
        { canBeEmpty: false },
      ),
  },
  {
    name: 'news-post',
    user: 'resident',
    async runSteps({ tapControl, captureScreen }) {
      await tapControl('Каток открыт');
      await captureScreen('news-post');
    },
  },
  {
    name: 'news-staff',
    user: 'staff',
    async runSteps({ t, tapControl, captureScreen, captureStates }) {
      await captureStates('news-staff', async () => {
        await tapControl(t('common.tabs.manage'));
        await tapControl(t('home.manage.news'));
      });
      await tapControl(t('common.tabs.manage'));
      await tapControl(t('home.manage.news'));
      await tapControl(t('news.form.createTitle'));
      await tapControl(t('news.form.isAlert'));
      await tapControl(t('news.form.publish'));
      await captureScreen('news-form-errors');
      await tapControl(t('common.photos.add'));
      await captureScreen('news-form-photo-source');
    },
  },
  {
    name: 'news-edit',
    user: 'staff',
    async runSteps({ t, tapControl, captureScreen }) {
      await tapControl(t('common.tabs.manage'));
      await tapControl(t('home.manage.news'));
      await tapControl('Каток открыт');
      await captureScreen('news-form');
      await tapControl(t('common.delete'));
      await captureScreen('news-form-delete');
      await tapControl(t('common.cancel'));
      await tapControl(t('news.form.isAlert'));
      await tapControl(t('common.save'));
      await captureScreen('news-form-alert-confirmation');
    },
  },
];
