import type { SeedContext } from '@/dev/seed/context';
import { type PictureName, readPicture } from '@/dev/seed/pictures';
import { uploadPhotoContract } from '@/domain/operations/photos';
import {
  changeRequestStatusContract,
  commentOnRequestContract,
  createRequestContract,
  type RequestContent,
} from '@/domain/operations/requests';
import { type Request, REQUESTS } from '@/domain/request';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildRequest } from '@/test/factories/requests';

type Household = SeedContext['otherResidents'][number];

const PAST_REQUESTS: Pick<Request, 'category' | 'description'>[] = [
  { category: 'entrance', description: 'Не закрывается дверь в подъезд, сломан доводчик.' },
  { category: 'heating', description: 'В спальне еле тёплая батарея.' },
  { category: 'cleaning', description: 'На лестнице после ремонта остался строительный мусор.' },
  { category: 'yard', description: 'На детской площадке расшатались качели.' },
  { category: 'electrical', description: 'Мигает свет в тамбуре.' },
  { category: 'plumbing', description: 'Слабый напор горячей воды по вечерам.' },
];

async function sendRequest(
  { callOperation }: SeedContext,
  { user, apartment }: Household,
  content: Pick<RequestContent, 'category' | 'description'> & Partial<RequestContent>,
  time: number,
  pictureName?: PictureName,
): Promise<string> {
  const upload =
    pictureName && (await callOperation(user, uploadPhotoContract, readPicture(pictureName), time));
  const input = {
    preferredTime: null,
    isEmergency: false,
    ...content,
    apartmentId: apartment.id,
    photoUrls: upload ? [upload.photoUrl] : [],
  };
  return (await callOperation(user, createRequestContract, input, time)).requestId;
}

async function seedRequestInProgress(context: SeedContext): Promise<void> {
  const { callOperation, users, apartment, now } = context;
  const requestId = await sendRequest(
    context,
    { user: users.resident, apartment },
    {
      category: 'plumbing',
      description: 'Под кухонной мойкой капает труба.',
      preferredTime: Math.ceil(now / HOUR_MS) * HOUR_MS + 4 * HOUR_MS,
    },
    now - 95 * MINUTE_MS,
    'leak',
  );
  const action = { requestId, party: 'assignee', reason: null } as const;
  await callOperation(
    users.staff,
    changeRequestStatusContract,
    { ...action, fromStatus: 'new', toStatus: 'accepted' },
    now - 87 * MINUTE_MS,
  );
  await callOperation(
    users.staff,
    commentOnRequestContract,
    { ...action, text: 'Пожалуйста, перекройте вентиль под мойкой до нашего прихода.' },
    now - 86 * MINUTE_MS,
  );
  await callOperation(
    users.resident,
    commentOnRequestContract,
    { requestId, party: 'author', text: 'Перекрыла, спасибо' },
    now - 80 * MINUTE_MS,
  );
  await callOperation(
    users.staff,
    changeRequestStatusContract,
    { ...action, fromStatus: 'accepted', toStatus: 'in_progress' },
    now - 20 * MINUTE_MS,
  );
}

export async function seedFeature(context: SeedContext): Promise<void> {
  const { database, users, apartment, neighbourApartment, otherResidents, now } = context;
  const resident = { user: users.resident, apartment };
  const getOther = (index: number): Household =>
    otherResidents[index % otherResidents.length] ?? resident;
  const putRequest = (household: Household, fields: Partial<Request>): Promise<Request> =>
    database.putRecord(REQUESTS, buildRequest(household.apartment, household.user, fields));

  await Promise.all([
    ...Array.from({ length: 48 }, (_, index) =>
      putRequest(index % 7 === 0 ? resident : getOther(index), {
        ...PAST_REQUESTS[index % PAST_REQUESTS.length],
        status: 'done',
        createdAt: now - (6 + index * 15) * DAY_MS,
        rating: index === 0 ? null : 5 - (index % 3 === 1 ? 1 : 0),
      }),
    ),
    putRequest(resident, {
      category: 'other',
      description: 'Повесить карниз в гостиной.',
      status: 'rejected',
      closingReason: 'Это платная услуга',
      createdAt: now - 40 * DAY_MS,
    }),
    putRequest(getOther(2), {
      category: 'lift',
      description: 'На 9-м этаже двери лифта закрываются слишком быстро.',
      status: 'accepted',
      createdAt: now - 7 * DAY_MS,
    }),
    putRequest(getOther(4), {
      category: 'electrical',
      description: 'Не работает розетка в колясочной.',
      status: 'in_progress',
      createdAt: now - 11 * DAY_MS,
    }),
    putRequest(
      { user: users.neighbour, apartment: neighbourApartment },
      {
        category: 'heating',
        description:
          'После промывки системы отопления в угловой комнате перестал прогреваться радиатор, а стояк по ночам стучит так, что просыпаются дети. Прошу стравить воздух и проверить балансировочный клапан на техническом этаже.',
        createdAt: now - 2 * DAY_MS,
      },
    ),
  ]);
  await seedRequestInProgress(context);
  await sendRequest(
    context,
    resident,
    { category: 'electrical', description: 'На 6-м этаже у лифта не горит свет.' },
    now - 26 * HOUR_MS,
    'lamp',
  );
  await sendRequest(
    context,
    getOther(3),
    { category: 'plumbing', description: 'С потолка в ванной течёт вода.', isEmergency: true },
    now - 6 * MINUTE_MS,
    'leak',
  );
}
