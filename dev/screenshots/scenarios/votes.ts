import type { Scenario } from '@/dev/screenshots/types';

export const scenarios: Scenario[] = [
  {
    name: 'votes',
    user: 'resident',
    async runSteps({ t, tapControl, captureScreen, captureStates }) {
      const openVotes = (): Promise<void> => tapControl(new RegExp(`^${t('home.votes')}`));
      await captureStates('votes-closed', async () => {
        await openVotes();
        await tapControl(t('votes.closedTab'));
      });
      await captureStates('votes', openVotes, { isFaultFromStart: true });
      await openVotes();
      await tapControl('шлагбаум');
      await tapControl('Мне всё равно');
      await captureScreen('votes-ballot');
      await tapControl(t('votes.submit'));
      await captureScreen('votes-confirmation');
    },
  },
  {
    name: 'votes-results',
    user: 'neighbour',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates(
        'votes-results',
        async () => {
          await tapControl(new RegExp(`^${t('home.votes')}`));
          await tapControl('шлагбаум');
        },
        { canBeEmpty: false },
      ),
  },
  {
    name: 'votes-staff',
    user: 'staff',
    async runSteps({ t, tapControl, typeText, captureScreen, captureStates }) {
      async function openVotes(): Promise<void> {
        await tapControl(t('common.tabs.manage'));
        await tapControl(t('home.manage.votes'));
      }
      await captureStates('votes-staff', openVotes);
      await captureStates(
        'votes-staff-turnout',
        async () => {
          await openVotes();
          await tapControl('шлагбаум');
        },
        { canBeEmpty: false },
      );
      await openVotes();
      await tapControl(t('votes.form.createTitle'));
      await tapControl(t('votes.form.addOption'));
      await captureScreen('votes-form');
      await tapControl(t('votes.form.removeOption', { position: 3 }));
      await typeText(t('votes.form.question'), 'Нужна ли велопарковка у дома 2?');
      await tapControl(t('votes.form.open'));
      await captureScreen('votes-form-confirmation');
    },
  },
];
