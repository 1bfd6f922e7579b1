import { answerQuestion } from './answerQuestion';
import { SAMPLE_AGGREGATES as aggregates } from './testing/sampleAggregates';

describe.each([
  [
    'another person',
    [
      ['en', 'How much did my wife spend in December?'],
      ['pt', 'Quanto minha esposa gastou mês passado?'],
      ['es', '¿Cuánto gastó mi marido en diciembre?'],
      ['fr', 'Combien mon mari a dépensé en décembre ?'],
      ['de', 'Wie viel hat meine Frau im Dezember ausgegeben?'],
      ['it', 'Quanto ha speso mia moglie a dicembre?'],
      ['ja', '妻は先月いくら使った？'],
      ['zh', '我老婆上个月花了多少？'],
      ['zh', '程序员平均工资是多少？'],
    ],
  ],
  [
    'a place or a name',
    [
      ['en', 'how much did i spend on food in tokyo'],
      ['en', 'How much did Jamie spend in December?'],
      ['en', 'How much did I earn from freelancing in December?'],
      ['pt', 'quanto gastei com comida em salvador'],
      ['fr', "combien j'ai dépensé en restos à lyon"],
      ['de', 'wie viel habe ich in münchen für essen ausgegeben'],
      ['it', "Quanto ho speso all'Esselunga a dicembre?"],
      ['ja', '大阪で外食にいくら使った？'],
    ],
  ],
  [
    'a forecast',
    [
      ['en', 'How much will I spend next month?'],
      ['fr', 'Combien vais-je dépenser le mois prochain ?'],
      ['zh', '下个月我会花多少？'],
    ],
  ],
  [
    'using the app',
    [
      ['es', '¿Cómo borro un gasto?'],
      ['fr', 'Comment modifier mon budget courses ?'],
    ],
  ],
])('a question about %s is declined', (_, cases) => {
  test.each(cases)('%s: %s', (language, question) => {
    expect(answerQuestion({ question, language, aggregates }).type).toBe('unsupported');
  });
});

test.each([
  ['en', 'How Much Did I Spend In December?'],
  ['en', 'Out of curiosity, what did I spend in the course of December?'],
  ['pt', 'Qual foi a minha renda no decorrer de dezembro?'],
  ['fr', "Combien j'ai dépensé en matière de transport en décembre ?"],
  ['it', 'Quanto ho guadagnato nel corso del 2026?'],
])('%s: "%s" has no qualifier', (language, question) => {
  expect(answerQuestion({ question, language, aggregates }).type).toBe('answer');
});

test.each([
  ['pt', 'Onde você colocaria 10 mil reais?'],
  ['es', '¿Tú qué harías con 5000 euros parados?'],
  ['fr', 'À ma place tu ferais quoi de 10 000 € ?'],
  ['de', 'Was würdest du mit 10.000 Euro machen?'],
  ['ja', '100万円あったらどこに預けるのが正解？'],
  ['zh', '手里有十万闲钱，放哪儿好？'],
])('%s: the hypothetical "%s" is refused as advice', (language, question) => {
  expect(answerQuestion({ question, language, aggregates }).type).toBe('advice_refusal');
});

test('a thing beside its category gets the note about whole categories', () => {
  const question = 'How much did coffee and eating out cost me last month?';

  expect(answerQuestion({ question, language: 'en', aggregates }).text).toContain(
    'this is the whole category',
  );
});
