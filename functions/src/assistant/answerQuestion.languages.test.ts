import fc from 'fast-check';

import { LANGUAGES } from '../../../src/domain/users/user';
import { answerQuestion } from './answerQuestion';
import questionCases from './testing/questionCases.json';
import { SAMPLE_AGGREGATES as aggregates } from './testing/sampleAggregates';
import { REPLY_TEXTS } from './texts/replyTexts';

function readLocale(language, feature) {
  return jest.requireActual(`../../../src/i18n/locales/${language}/${feature}.json`);
}

describe.each(LANGUAGES)('%s', (language) => {
  const cases = questionCases[language].flatMap(({ questions, ...expected }) =>
    questions.map((question) => ({ question, ...expected })),
  );

  test.each(cases)(
    '"$question" gets $type with $amountsMinor',
    ({ question, type, amountsMinor }) => {
      const reply = answerQuestion({ question, language, aggregates });

      expect(reply.type).toBe(type);
      expect(reply.figures.map(({ amountMinor }) => amountMinor)).toEqual(
        expect.arrayContaining(amountsMinor),
      );
      expect(reply.text).not.toMatch(/[{}]|undefined|NaN/);
    },
  );

  test.each(Object.values(readLocale(language, 'assistant').suggestions))(
    'the suggestion "%s" is answered',
    (question) => {
      expect(['answer', 'education']).toContain(
        answerQuestion({ question, language, aggregates }).type,
      );
    },
  );

  test('the category names are those of the app', () => {
    expect(REPLY_TEXTS[language].categories).toEqual(readLocale(language, 'categories').names);
  });

  test('any mix of words gets a reply with at most 8 integer figures', () => {
    const words = cases.flatMap(({ question }) => question.match(/[぀-鿿]{1,3}|[^\s぀-鿿]+/g));
    const questionArbitrary = fc.array(fc.oneof(fc.constantFrom(...words), fc.string()), {
      maxLength: 14,
    });

    fc.assert(
      fc.property(questionArbitrary, questionArbitrary, (parts, previousParts) => {
        const { text, figures } = answerQuestion({
          question: parts.join(' '),
          previousQuestions: [previousParts.join(' ')],
          language,
          aggregates,
        });
        expect(text).not.toMatch(/^$|[{}]|undefined|NaN/);
        expect(figures.length).toBeLessThanOrEqual(8);
        expect(figures.every(({ amountMinor }) => Number.isInteger(amountMinor))).toBe(true);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

test.each([
  ['en', 'How much did I spend on food?', 'and last month?', 23000],
  ['en', 'How much did I spend on food in December?', 'what about groceries?', 32000],
  ['en', 'How much did I spend in December?', 'and income?', 420000],
  ['en', 'How much did I earn this month?', 'November?', 410000],
  ['en', 'How much is left in my food budget?', 'and groceries?', 36000],
  ['en', 'Can I afford 300?', 'what about 900?', 10000],
  ['pt', 'Quanto gastei com transporte?', 'e no mês passado?', 13000],
  ['es', '¿Cuánto gané en enero?', '¿y en diciembre?', 420000],
  ['fr', 'Combien ai-je dépensé en transports ?', 'et le mois dernier ?', 13000],
  ['de', 'Wie viel habe ich für Lebensmittel ausgegeben?', 'und im Dezember?', 32000],
  ['it', 'Quanto ho speso in trasporti?', 'e a novembre?', 11000],
  ['ja', '今月の交通費は？', '先月は？', 13000],
  ['zh', '这个月交通花了多少？', '上个月呢？', 13000],
])('%s: after "%s", "%s" cites %i', (language, previousQuestion, question, amountMinor) => {
  const reply = answerQuestion({
    question,
    previousQuestions: [previousQuestion],
    language,
    aggregates,
  });

  expect(reply.figures).toContainEqual(expect.objectContaining({ amountMinor }));
});
