import type { SeedContext } from '@/dev/seed/context';
import { DAY_MS, getDay, getDayEnd } from '@/domain/time';
import { BALLOTS, type Vote, VOTES } from '@/domain/vote';
import { TALLY_DELAY_MS } from '@/functions/src/votes/advanceVotes';
import { buildBallot, buildVote } from '@/test/factories/votes';

const DURATION_MS = 10 * DAY_MS;

const SEEDED_VOTES: (Partial<Vote> & { closesInDays: number; optionCounts: number[] })[] = [
  {
    id: 'barrier',
    question: 'Ставим шлагбаум на северном въезде?',
    description:
      'Установка обойдётся в 180\u00A0000\u00A0₽ из средств текущего ремонта. Открывать шлагбаум можно будет звонком с телефона.',
    options: ['Да', 'Нет', 'Мне всё равно'],
    closesInDays: 6,
    optionCounts: [41, 17, 6],
  },
  {
    id: 'holiday',
    kind: 'poll',
    question: 'Когда удобнее провести Масленицу во дворе?',
    options: ['В субботу утром', 'В субботу после обеда', 'В воскресенье'],
    onePerApartment: false,
    closesInDays: 9,
    optionCounts: [2, 6, 3],
  },
  {
    question: 'Нужна ли велопарковка у дома\u00A03?',
    options: ['Да', 'Нет'],
    closesInDays: 24,
    optionCounts: [0, 0],
  },
  {
    question: 'Что построить на месте старой голубятни?',
    options: ['Спортивную площадку', 'Площадку для собак', 'Сквер со скамейками'],
    closesInDays: -45,
    optionCounts: [38, 14, 25],
  },
  {
    question: 'Устанавливаем камеры на въезде?',
    options: ['Да', 'Нет'],
    closesInDays: -380,
    optionCounts: [71, 9],
  },
];

export async function seedFeature({
  apartment,
  neighbourApartment,
  apartments,
  complex,
  database,
  now,
  users,
}: SeedContext): Promise<void> {
  // The neighbour's test login votes first in every vote, and the resident's in none.
  const voters = [
    { userId: users.neighbour.id, apartmentId: neighbourApartment.id },
    ...apartments
      .filter(({ id }) => id !== apartment.id && id !== neighbourApartment.id)
      .map(({ id }) => ({ userId: `resident-of-${id}`, apartmentId: id })),
  ];
  for (const { closesInDays, optionCounts, ...fields } of SEEDED_VOTES) {
    const closesAt = getDayEnd(
      getDay(now + closesInDays * DAY_MS, complex.timezone),
      complex.timezone,
    );
    const opensAt = closesAt - DURATION_MS;
    const ballotCount = optionCounts.reduce((sum, count) => sum + count, 0);
    const vote = await database.putRecord(
      VOTES,
      buildVote(complex, {
        ...fields,
        opensAt,
        closesAt,
        ...(closesAt < now
          ? { finalResults: { optionCounts, ballotCount, eligibleCount: apartments.length } }
          : { nextActionAt: opensAt > now ? opensAt : closesAt + TALLY_DELAY_MS }),
      }),
    );
    const choices = optionCounts.flatMap((count, index) => Array<number>(count).fill(index));
    await Promise.all(
      voters
        .slice(0, ballotCount)
        .map((voter, index) =>
          database.putRecord(BALLOTS, buildBallot(vote, voter, choices[index])),
        ),
    );
  }
}
