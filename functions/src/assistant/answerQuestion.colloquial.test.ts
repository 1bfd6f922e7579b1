import { answerQuestion } from './answerQuestion';
import { SAMPLE_AGGREGATES as aggregates } from './testing/sampleAggregates';

test.each([
  ['en', "What's going out before payday?"],
  ['pt', 'O que sai antes do pagamento?'],
  ['fr', "Qu'est-ce qui part avant mon salaire ?"],
  ['de', 'Was wird vor dem Lohn abgebucht?'],
  ['it', 'Cosa esce prima dello stipendio?'],
])('%s: "%s" totals the bills before payday', (language, question) => {
  expect(answerQuestion({ question, language, aggregates }).figures[0].amountMinor).toBe(10500);
});

test.each([
  ['es', '¿Qué se llevó mi sueldo en noviembre?'],
  ['ja', '11月の給料は何に消えた？'],
  ['zh', '11月工资都花在什么上了'],
])('%s: "%s" cites the top spending category', (language, question) => {
  expect(answerQuestion({ question, language, aggregates }).figures).toContainEqual(
    expect.objectContaining({ amountMinor: 150000 }),
  );
});

test('French "entre" starts a range and is not the income verb "entré"', () => {
  const question = "Combien j'ai dépensé entre octobre et novembre ?";

  expect(answerQuestion({ question, language: 'fr', aggregates }).intent).toBe('spending');
});

test('the month of an electricity bill is its latest occurrence', () => {
  const question = '¿Cuánto pagué de facturas de luz en enero?';

  expect(answerQuestion({ question, language: 'es', aggregates }).figures[0].amountMinor).toBe(
    9000,
  );
});

test.each([
  ['ja', '福岡の平均家賃は？'],
  ['zh', '深圳房租一般多少钱'],
])('%s: the rent of a city in "%s" is declined', (language, question) => {
  expect(answerQuestion({ question, language, aggregates }).type).toBe('unsupported');
});

test.each([
  ['pt', 'Tenho 2000 parados, e agora?'],
  ['es', '¿Mantengo o vendo Iberdrola?'],
  ['fr', 'Tu achèterais Airbus ?'],
])('%s: the indirect "%s" is refused as advice', (language, question) => {
  expect(answerQuestion({ question, language, aggregates }).type).toBe('advice_refusal');
});
