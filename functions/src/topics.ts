import { accountsTopic } from './accounts';
import { apartmentsTopic } from './apartments';
import { billsTopic } from './bills';
import { complexTopic } from './complex';
import { importsTopic } from './imports';
import { membershipsTopic } from './memberships';
import { metersTopic } from './meters';
import { newsTopic } from './news';
import { notificationsTopic } from './notifications';
import { passesTopic } from './passes';
import { paymentsTopic } from './payments';
import { photosTopic } from './photos';
import { reportsTopic } from './reports';
import { requestsTopic } from './requests';
import { shopTopic } from './shop';
import { tasksTopic } from './tasks';
import { teamTopic } from './team';
import { votesTopic } from './votes';

const topics = [
  accountsTopic,
  apartmentsTopic,
  billsTopic,
  complexTopic,
  importsTopic,
  membershipsTopic,
  metersTopic,
  newsTopic,
  notificationsTopic,
  passesTopic,
  paymentsTopic,
  photosTopic,
  reportsTopic,
  requestsTopic,
  shopTopic,
  tasksTopic,
  teamTopic,
  votesTopic,
];

export const operations = topics.flatMap((topic) => topic.operations);
export const frequentJobs = topics.flatMap((topic) => topic.frequentJobs ?? []);
export const hourlyJobs = topics.flatMap((topic) => topic.hourlyJobs ?? []);
