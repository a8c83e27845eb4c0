import type { User } from '@/domain/user';

import { SEED_PARTNER_ID, type SeedUserName } from './context';

export const TEST_PASSWORD = 'kalitka-test';

/** The test logins. Each signs in with its e-mail address or its phone number. */
export const TEST_USERS: Record<
  SeedUserName,
  Pick<User, 'name' | 'email' | 'phone'> & Partial<User>
> = {
  resident: { name: 'Анна Смирнова', email: 'resident@kalitka.example', phone: '+79000000001' },
  neighbour: {
    name: 'Константин Александрович Преображенский-Воскресенский',
    email: 'neighbour@kalitka.example',
    phone: '+79000000002',
  },
  applicant: { name: 'Игорь Волков', email: 'applicant@kalitka.example', phone: '+79000000003' },
  newcomer: { name: 'Мария Орлова', email: 'newcomer@kalitka.example', phone: '+79000000004' },
  staff: {
    name: 'Ольга Петрова',
    email: 'staff@kalitka.example',
    phone: '+79000000005',
    role: 'staff',
  },
  guard: {
    name: 'Сергей Кузнецов',
    email: 'guard@kalitka.example',
    phone: '+79000000006',
    role: 'guard',
  },
  partner: {
    name: 'Павел Родников',
    email: 'partner@kalitka.example',
    phone: '+79000000007',
    role: 'partner',
    partnerId: SEED_PARTNER_ID,
  },
};

export const RESIDENT_NAMES = [
  'Дмитрий Соколов',
  'Елена Морозова',
  'Андрей Лебедев',
  'Наталья Козлова',
  'Михаил Новиков',
  'Татьяна Фёдорова',
  'Алексей Егоров',
  'Светлана Павлова',
  'Ринат Галиев',
  'Вера Никитина',
  'Артём Захаров',
  'Лидия Белова',
];

export const APPLICANT_NAMES = ['Ксения Тарасова', 'Олег Комаров'];
