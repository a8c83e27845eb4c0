import { accounts, accountsErrors } from './accounts';
import { apartments, apartmentsErrors } from './apartments';
import { bills, billsErrors } from './bills';
import { common, commonErrors } from './common';
import { complex, complexErrors } from './complex';
import { drafts } from './drafts';
import { reports, reportsErrors } from './reports';
import { imports, importsErrors } from './imports';
import { inbox } from './inbox';
import { memberships, membershipsErrors } from './memberships';
import { meters, metersErrors } from './meters';
import { news, newsErrors } from './news';
import { passes, passesErrors } from './passes';
import { payments, paymentsErrors } from './payments';
import { privacy } from './privacy';
import { requests, requestsErrors } from './requests';
import { shop, shopErrors } from './shop';
import { team, teamErrors } from './team';
import { votes, votesErrors } from './votes';
import { home } from './home';

export const ru = {
  home,
  accounts,
  apartments,
  bills,
  common,
  complex,
  drafts,
  reports,
  imports,
  inbox,
  memberships,
  meters,
  news,
  passes,
  payments,
  privacy,
  requests,
  shop,
  team,
  votes,
  errors: {
    ...accountsErrors,
    ...apartmentsErrors,
    ...billsErrors,
    ...commonErrors,
    ...complexErrors,
    ...reportsErrors,
    ...importsErrors,
    ...membershipsErrors,
    ...metersErrors,
    ...newsErrors,
    ...passesErrors,
    ...paymentsErrors,
    ...requestsErrors,
    ...shopErrors,
    ...teamErrors,
    ...votesErrors,
  },
};
