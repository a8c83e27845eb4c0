import type { SeedContext } from '@/dev/seed/context';
import { type PictureName, readPicture } from '@/dev/seed/pictures';
import { savePostContract } from '@/domain/operations/news';
import { uploadPhotoContract } from '@/domain/operations/photos';
import { DAY_MS, HOUR_MS } from '@/domain/time';

const POSTS: {
  title: string;
  body: string;
  ageMs: number;
  picture?: PictureName;
  isAlert?: boolean;
}[] = [
  {
    title: 'Завтра не будет горячей воды',
    body: 'В доме 2 с 10:00 до 16:00 меняем задвижку в тепловом пункте. Холодная вода и отопление останутся.\n\nПосле включения вода несколько минут может идти мутной: дайте ей стечь.',
    ageMs: 1.2 * HOUR_MS,
    isAlert: true,
  },
  {
    title: 'Каток открыт',
    body: 'Ждём каждый день до 21:00 в северном дворе. По выходным с 11:00 до 14:00 работают прокат коньков и тёплая раздевалка.\n\nЛёд заливаем по понедельникам и четвергам, рано утром.',
    ageMs: DAY_MS,
    picture: 'rink',
  },
  {
    title: 'График уборки снега',
    body: 'По вторникам чистим парковку у дома 1, по четвергам — у домов 2 и 3. Пожалуйста, переставьте машины до 8:00.',
    ageMs: 4 * DAY_MS,
    picture: 'snow',
  },
  {
    title: 'Куда сдать ёлку',
    body: 'До конца января живые ёлки принимаем у контейнерной площадки за домом 3. Из них сделают щепу для клумб.',
    ageMs: 9 * DAY_MS,
  },
  {
    title: 'Новые тарифы с января',
    body: 'Содержание жилья подорожает на 4%. Расчёт и смету можно посмотреть в офисе управляющей компании.',
    ageMs: 33 * DAY_MS,
  },
  {
    title: 'Во дворе посадили 24 берёзы',
    body: 'Спасибо всем, кто пришёл на субботник! Весной добавим скамейки вдоль аллеи.',
    ageMs: 95 * DAY_MS,
    picture: 'yard',
  },
  {
    title: 'Начался отопительный сезон',
    body: 'Если через три дня батареи останутся холодными, оставьте заявку в приложении.',
    ageMs: 112 * DAY_MS,
  },
  {
    title: 'Отчёт управляющей компании за год',
    body: 'Отремонтировали четыре подъезда, заменили лифт в доме 3 и поставили камеры на въезде.',
    ageMs: 300 * DAY_MS,
  },
  {
    title: 'Добро пожаловать в «Калитку»',
    body: 'Здесь можно оплатить счета, передать показания, оставить заявку и заказать пропуск.',
    ageMs: 720 * DAY_MS,
  },
];

export async function seedFeature({
  callOperation,
  complex,
  now,
  users,
}: SeedContext): Promise<void> {
  for (const { title, body, ageMs, picture, isAlert = false } of POSTS) {
    const upload =
      picture && (await callOperation(users.staff, uploadPhotoContract, readPicture(picture)));
    await callOperation(
      users.staff,
      savePostContract,
      {
        complexId: complex.id,
        postId: null,
        title,
        body,
        isAlert,
        alertEndsAt: isAlert ? now + 2 * DAY_MS : null,
        imageUrl: upload?.photoUrl ?? null,
      },
      now - ageMs,
    );
  }
}
