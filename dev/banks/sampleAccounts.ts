import { BANK_TIME_ZONES, type BankCountry } from '../../src/domain/banks/bankCountries';
import { addDays, addMonths, getMonth, type Day } from '../../src/domain/dates/day';
import { getLocalDay } from '../../src/domain/dates/timeZone';
import type { LocalTransaction, SampleAccount } from './localCustomer';

const SAMPLE_DAYS = 90;

type Series = [
  description: string,
  amountMinor: number,
  intervalDays: number,
  latestDaysAgo: number,
  details?: Partial<LocalTransaction>,
];

export function getBankDay(country: BankCountry): Day {
  return getLocalDay(Date.now(), BANK_TIME_ZONES[country]);
}

/** The number of rows does not depend on `today`, so tests can assert it. */
function expandSeries(today: Day, seriesList: Series[]): LocalTransaction[] {
  return seriesList.flatMap(
    ([description, amountMinor, intervalDays, latestDaysAgo, details], index) => {
      const rowCount = Math.ceil((SAMPLE_DAYS - latestDaysAgo) / intervalDays);
      return Array.from({ length: rowCount }, (_, rowIndex) => {
        const date = addDays(today, -latestDaysAgo - rowIndex * intervalDays);
        const variationMinor =
          intervalDays < 14 ? ((rowIndex * 7) % 5) * Math.round(amountMinor / 17) : 0;
        return {
          id: `${date}-${index}`,
          date,
          description,
          amountMinor: amountMinor + variationMinor,
          ...details,
        };
      });
    },
  );
}

export function createUsAccounts(): SampleAccount[] {
  const today = getBankDay('US');
  return [
    {
      id: 'checking-1',
      name: 'Everyday Checking',
      type: 'checking',
      balanceMinor: 342_518,
      transactions: expandSeries(today, [
        ['NORTHWIND LABS PAYROLL', 248_000, 14, 3],
        ['MAPLE COURT APARTMENTS RENT', -185_000, 30, 9],
        ['CON EDISON ELECTRIC', -9_412, 30, 12],
        ['VERIZON WIRELESS', -6_500, 30, 17],
        ['ONLINE TRANSFER TO SAVINGS', -50_000, 30, 2],
        ['CREDIT CARD PAYMENT', -82_000, 30, 20],
      ]),
    },
    {
      id: 'savings-1',
      name: 'High-Yield Savings',
      type: 'savings',
      balanceMinor: 1_284_077,
      transactions: expandSeries(today, [
        ['ONLINE TRANSFER FROM CHECKING', 50_000, 30, 2],
        ['INTEREST PAYMENT', 3_914, 30, 10],
      ]),
    },
    {
      id: 'card-1',
      name: 'Rewards Visa',
      type: 'card',
      balanceMinor: -61_243,
      transactions: expandSeries(today, [
        ["TRADER JOE'S #558", -7_386, 7, 1, { merchantCategoryCode: 5411 }],
        ['BLUE BOTTLE COFFEE', -625, 4, 0, { merchantCategoryCode: 5814 }],
        ['CHIPOTLE 2231', -1_485, 9, 2, { merchantCategoryCode: 5814 }],
        ['SHELL OIL 5744', -4_210, 12, 5, { merchantCategoryCode: 5541 }],
        ['AMAZON.COM', -3_899, 11, 6, { merchantCategoryCode: 5942 }],
        ['NETFLIX.COM', -1_799, 30, 8],
        ['PAYMENT - THANK YOU', 82_000, 30, 19, { isCardPayment: true }],
        ['JOE’S PIZZA', -2_400, SAMPLE_DAYS, 0, { isPending: true }],
      ]),
    },
  ];
}

function createInstalments(purchaseDay: Day, count: number): LocalTransaction[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `${purchaseDay}-instalment-${index + 1}`,
    date: purchaseDay,
    description: 'MAGAZINE LUIZA',
    amountMinor: -24_990,
    merchantCategoryCode: 5732,
    instalment: { number: index + 1, count, billMonth: addMonths(getMonth(purchaseDay), index) },
  }));
}

export function createBrazilAccounts(): SampleAccount[] {
  const today = getBankDay('BR');
  return [
    {
      id: 'conta-1',
      name: 'Conta corrente',
      type: 'checking',
      balanceMinor: 518_240,
      transactions: expandSeries(today, [
        ['SALARIO ATLANTICO TECNOLOGIA', 780_000, 30, 5],
        ['PIX ENVIADO ALUGUEL', -230_000, 30, 4],
        ['ENEL ENERGIA', -18_734, 30, 13],
        ['PAGAMENTO FATURA CARTAO', -215_000, 30, 18],
        ['PIX ENVIADO PADARIA REAL', -2_350, 6, 0],
        ['PIX AGENDADO CONDOMINIO', -62_000, SAMPLE_DAYS, 0, { isPending: true }],
      ]),
    },
    {
      id: 'poupanca-1',
      name: 'Poupança',
      type: 'savings',
      balanceMinor: 2_150_963,
      transactions: expandSeries(today, [['RENDIMENTO POUPANCA', 12_408, 30, 10]]),
    },
    {
      id: 'cartao-1',
      name: 'Cartão Ipê Platinum',
      type: 'card',
      balanceMinor: -238_715,
      transactions: [
        ...expandSeries(today, [
          ['PAO DE ACUCAR 1204', -21_480, 7, 1, { merchantCategoryCode: 5411 }],
          ['IFOOD *RESTAURANTE', -5_690, 5, 2, { merchantCategoryCode: 5812 }],
          ['UBER *TRIP', -2_430, 6, 3, { merchantCategoryCode: 4121 }],
          ['SPOTIFY', -2_390, 30, 11],
          ['PAGAMENTO RECEBIDO', 215_000, 30, 18, { isCardPayment: true }],
        ]),
        ...createInstalments(addDays(today, -40), 6),
      ],
    },
  ];
}
