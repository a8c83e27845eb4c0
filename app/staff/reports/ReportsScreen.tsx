import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMonthlyReport } from '@/api/reports';
import { PeriodPicker } from '@/app/staff/bills/PeriodPicker';
import { useCurrentPeriod } from '@/app/staff/useCurrentPeriod';
import type { IconName } from '@/components/Icon';
import { MenuGroup } from '@/components/MenuGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { MONTHLY_REPORTS, type MonthlyReport } from '@/domain/operations/reports';
import type { Period } from '@/domain/time';
import { useComplex } from '@/lib/session';

import { ReportCard } from './ReportCard';
import { useSpreadsheetSharing } from './useSpreadsheetSharing';

const REPORT_ICONS: Record<MonthlyReport, IconName> = {
  readings: 'gauge',
  payments: 'credit-card-outline',
  debtors: 'account-cash-outline',
  requests: 'clipboard-text-outline',
};

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [period, setPeriod] = useState(useCurrentPeriod());
  return (
    <Screen title={t('reports.title')} subtitle={useComplex().name}>
      <ScrollContent>
        <PeriodPicker value={period} onChange={setPeriod} />
        <Text variant="caption" isSecondary>
          {t('reports.hint')}
        </Text>
        {MONTHLY_REPORTS.map((report) => (
          <MonthlyReportCard key={report} report={report} period={period} />
        ))}
        <MenuGroup
          items={[
            {
              icon: 'vote-outline',
              title: t('reports.votes.title'),
              subtitle: t('reports.votes.hint'),
              onPress: () => navigate('VoteReports'),
            },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}

function MonthlyReportCard({
  report,
  period,
}: {
  report: MonthlyReport;
  period: Period;
}): ReactElement {
  const { t } = useTranslation();
  const complexId = useComplex().id;
  const monthlyReport = useMonthlyReport();
  const shareSpreadsheet = useSpreadsheetSharing();
  return (
    <ReportCard
      icon={REPORT_ICONS[report]}
      title={t(`reports.titles.${report}`)}
      subtitle={t(`reports.hints.${report}`)}
      isPreparing={monthlyReport.isPending}
      onPress={() => shareSpreadsheet(monthlyReport.mutateAsync({ complexId, report, period }))}
    />
  );
}
