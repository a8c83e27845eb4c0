import type { Driver, Scenario } from '@/dev/screenshots/types';
import { APARTMENTS } from '@/domain/apartment';
import type { EncodedFile } from '@/domain/operations/imports';
import { getCollection } from '@/functions/src/core/records';
import { buildTextFile, readSampleFile } from '@/test/factories/imports';

async function openBills({ t, tapControl }: Driver): Promise<void> {
  await tapControl(t('common.tabs.manage'));
  await tapControl(t('home.manage.bills'));
}

async function pickFile({ t, tapControl, setPhone }: Driver, nextFile: EncodedFile): Promise<void> {
  await setPhone({ nextFile });
  await tapControl(t('imports.file.pick'));
}

async function pickBillsFile(driver: Driver, file: EncodedFile): Promise<void> {
  await openBills(driver);
  await driver.tapControl(driver.t('bills.import'));
  await pickFile(driver, file);
  await driver.waitForText(driver.t('imports.columns.hint'));
}

export const scenarios: Scenario[] = [
  {
    name: 'imports-bills',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, captureScreen, captureStates } = driver;
      await captureStates('imports-bills', () => openBills(driver));
      await openBills(driver);
      await tapControl(t('bills.run.withdraw'));
      await captureScreen('imports-withdrawal');
    },
  },
  {
    name: 'imports-single-bill',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, captureScreen } = driver;
      await openBills(driver);
      await tapControl(t('bills.single'));
      await tapControl(t('bills.form.issue'));
      await captureScreen('imports-bill-form-errors');
      await tapControl(t('apartments.search.pick'));
      await driver.typeText(t('apartments.search.label'), '17');
      await driver.waitForText('0020017');
      await captureScreen('imports-apartment-picker');
    },
  },
  {
    name: 'imports-flow',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, captureScreen, waitForText } = driver;
      await openBills(driver);
      await tapControl(t('bills.import'));
      await captureScreen('imports-file');
      await pickFile(driver, buildTextFile(['%PDF-1.7']));
      await waitForText(t('errors.importPdf'));
      await captureScreen('imports-file-refused');
      await pickFile(driver, readSampleFile('bills-column-per-service.csv'));
      await waitForText(t('imports.columns.hint'));
      await captureScreen('imports-columns');
      await tapControl(t('common.continue'));
      await captureScreen('imports-preview');
      await driver.setNetwork('stalled');
      await tapControl(t('imports.preview.confirm'));
      await captureScreen('imports-progress');
    },
  },
  {
    name: 'imports-errors',
    user: 'staff',
    async runSteps(driver) {
      const lines = [
        'Л/С;Период;Итого',
        '0010001;12.2026;4 099,45',
        '0020017;12.2026;3 450,00',
        '0020017;11.2026;3 100,00',
        '20048;12.2026;10',
        '0010012;13.2026;10',
      ];
      await pickBillsFile(driver, buildTextFile(lines));
      await driver.tapControl(driver.t('common.continue'));
      await driver.captureScreen('imports-preview-errors');
    },
  },
  {
    name: 'imports-mapping',
    user: 'staff',
    async runSteps(driver) {
      await pickBillsFile(driver, buildTextFile(['0020048;Берёзовая аллея, 2;6712,16;1226']));
      await driver.captureScreen('imports-columns-no-header');
      await driver.tapControl(driver.t('imports.columns.unnamed', { letter: 'A' }));
      await driver.captureScreen('imports-column-roles');
    },
  },
  {
    name: 'imports-result',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, dependencies } = driver;
      await tapControl(t('common.tabs.apartments'));
      await tapControl(t('apartments.add'));
      await tapControl(t('apartments.import'));
      await pickFile(driver, buildTextFile(['Дом;Квартира;Л/С', '2;48;0020048', '9;1;0090001']));
      await tapControl(t('common.continue'));
      await tapControl(t('imports.preview.confirm'));
      await driver.waitForText(t('imports.result.title'));
      await driver.captureScreen('imports-result');
      const { docs } = await getCollection(dependencies, APARTMENTS)
        .where('accountKey', '==', '0090001')
        .get();
      await Promise.all(docs.map(({ ref }) => ref.delete()));
    },
  },
];
