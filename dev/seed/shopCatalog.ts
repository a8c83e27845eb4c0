import { SEED_PARTNER_ID } from './context';
import type { PictureName } from './pictures';

interface SeedSeller {
  /** Null for the management company's paid services. */
  partner: { id: string; name: string; description: string; logo: PictureName } | null;
  isService: boolean;
  /** An item's id is its picture's name. */
  items: [picture: PictureName, title: string, roubles: number, description: string][];
}

export const SEED_SELLERS: SeedSeller[] = [
  {
    partner: {
      id: SEED_PARTNER_ID,
      name: 'Родник',
      description: 'Питьевая вода',
      logo: 'logo-water',
    },
    isService: false,
    items: [
      [
        'bottle',
        'Вода, 19\u00A0л',
        390,
        'Артезианская вода в многоразовой бутыли. Поднимем до двери и заберём пустую.',
      ],
      ['pump', 'Помпа ручная', 450, 'Подходит к любой бутыли на 19\u00A0литров.'],
      ['cooler', 'Кулер настольный', 6900, 'Греет и охлаждает воду. Гарантия один год.'],
    ],
  },
  {
    partner: {
      id: 'clean-day',
      name: 'Чистый день',
      description: 'Уборка квартир',
      logo: 'logo-cleaning',
    },
    isService: true,
    items: [
      [
        'broom',
        'Уборка квартиры',
        3200,
        'Полы, пыль, кухня и санузел. Около трёх часов, средства наши.',
      ],
      ['window', 'Мытьё окна', 600, 'Стёкла с двух сторон, рама и подоконник.'],
    ],
  },
  {
    partner: {
      id: 'corner-bakery',
      name: 'Пекарня на углу',
      description: 'Хлеб и выпечка',
      logo: 'logo-bakery',
    },
    isService: false,
    items: [
      ['bread', 'Хлеб на закваске', 180, 'Пшенично-ржаной, 600\u00A0г. Печём каждое утро.'],
      ['croissant', 'Круассан', 140, 'На сливочном масле.'],
      ['cake', 'Торт «Медовик»', 1650, 'Один килограмм. Заказывайте за день.'],
    ],
  },
  {
    partner: {
      id: 'fresh-press',
      name: 'Свежесть',
      description: 'Стирка и химчистка',
      logo: 'logo-laundry',
    },
    isService: true,
    items: [
      ['shirt', 'Стирка рубашки', 290, 'Заберём вечером и вернём через день на вешалке.'],
      ['iron', 'Глажка, 1\u00A0кг', 350, 'Постельное бельё и повседневная одежда.'],
    ],
  },
  {
    partner: null,
    isService: true,
    items: [
      [
        'plumber',
        'Сантехник, 1\u00A0час',
        1200,
        'Замена смесителя или сифона, подключение стиральной машины.',
      ],
      [
        'electrician',
        'Электрик, 1\u00A0час',
        1200,
        'Розетки, выключатели и светильники в квартире.',
      ],
      ['key', 'Ключ от домофона', 250, 'Запрограммируем и принесём в течение дня.'],
    ],
  },
];
