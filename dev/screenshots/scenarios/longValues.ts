import { switchComplex, switchToCommercialUnit } from '@/dev/screenshots/complexSteps';
import type { Scenario } from '@/dev/screenshots/types';
import { LONG_VALUES } from '@/dev/seed/features/otherComplexes';
import { buildTextFile } from '@/test/factories/imports';

const SERVICE = 'Содержание и текущий ремонт общего имущества многоквартирного дома';

export const scenarios: Scenario[] = [
  {
    name: 'long-values-resident',
    user: 'neighbour',
    async runSteps(driver) {
      const { t, tapControl, typeText, captureScreen } = driver;
      await switchToCommercialUnit(driver);
      await tapControl(t('home.meters'));
      const meter = `${t('meters.kinds.electricity_night')} ${t('meters.serial', { serial: '011695163208417' })}`;
      await typeText(t('meters.form.reading', { meter }), '999536,125');
      await captureScreen('long-values-meters');
      await tapControl(
        t('meters.form.openHistory', { meter: t('meters.kinds.electricity_night') }),
      );
      await captureScreen('long-values-meter-history');
      await tapControl(t('common.back'));
      await tapControl(t('common.back'));
      await tapControl(new RegExp(`^${t('home.newPass')}$`));
      await captureScreen('long-values-pass-form');
      await tapControl(t('passes.title'));
      await captureScreen('long-values-passes');
      await tapControl(t('passes.statuses.active'));
      await captureScreen('long-values-pass');
    },
  },
  {
    name: 'long-values-guard',
    user: 'guard',
    async runSteps(driver) {
      const { t, tapControl, captureScreen } = driver;
      await switchComplex(driver, LONG_VALUES.complexName);
      await tapControl(t('common.tabs.log'));
      await captureScreen('long-values-guard-log');
      await tapControl(t('common.tabs.expected'));
      await captureScreen('long-values-guard-expected');
      await tapControl(t('passes.expected.admit'));
      await captureScreen('long-values-guard-verdict');
    },
  },
  {
    name: 'long-values-queue',
    user: 'staff',
    async runSteps(driver) {
      const { t, page, tapControl, captureScreen } = driver;
      await switchComplex(driver, LONG_VALUES.complexName);
      await captureScreen('long-values-queue');
      await tapControl('В торговом зале');
      await page.getByText(t('common.call')).scrollIntoViewIfNeeded();
      await captureScreen('long-values-request');
      await tapControl(t('common.back'));
      await tapControl(new RegExp(`^${t('memberships.queue.tab')}`));
      await captureScreen('long-values-residents');
    },
  },
  {
    name: 'long-values-apartments',
    user: 'staff',
    async runSteps(driver) {
      const { t, page, tapControl, captureScreen } = driver;
      await switchComplex(driver, LONG_VALUES.complexName);
      await tapControl(t('common.tabs.apartments'));
      await captureScreen('long-values-grid');
      await tapControl(LONG_VALUES.commercialUnit);
      await captureScreen('long-values-apartment');
      await tapControl(t('bills.detail.total'));
      await page.getByText(t('bills.detail.total')).scrollIntoViewIfNeeded();
      await captureScreen('long-values-bill');
      await tapControl(t('bills.detail.correct'));
      await captureScreen('long-values-bill-form');
    },
  },
  {
    name: 'long-values-import',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, setPhone, waitForText, captureScreen } = driver;
      await switchComplex(driver, LONG_VALUES.complexName);
      await tapControl(t('common.tabs.manage'));
      await tapControl(t('home.manage.bills'));
      await captureScreen('long-values-imports');
      await tapControl(t('bills.import'));
      await setPhone({
        nextFile: buildTextFile(
          [
            `Л/С;Период;${SERVICE};Итого`,
            '781403010012;12.2026;1 318 940,65;1 318 940,65',
            '781403011001;11.2026;48 740,90;48 740,90',
          ],
          'Начисления_по_лицевым_счетам_с_перерасчётом_исправленные.csv',
        ),
      });
      await tapControl(t('imports.file.pick'));
      await waitForText(t('imports.columns.hint'));
      await captureScreen('long-values-import-columns');
      await tapControl(t('common.continue'));
      await waitForText(t('imports.preview.controlTotal'));
      await captureScreen('long-values-import-preview');
    },
  },
];
