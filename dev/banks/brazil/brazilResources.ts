import { getMonth } from '../../../src/domain/dates/day';
import type { LocalAccount, LocalTransaction } from '../localCustomer';
import { getTimestamp } from './brazilAnswers';

const COMPANY = { brandName: 'Banco Ipê', companyCnpj: '00000000000000' };

function renderAmount(amountMinor: number): object {
  return { amount: (amountMinor / 100).toFixed(4), currency: 'BRL' };
}

export function renderResource(account: LocalAccount): object {
  const type = account.type === 'card' ? 'CREDIT_CARD_ACCOUNT' : 'ACCOUNT';
  return { resourceId: account.id, type, status: 'AVAILABLE' };
}

export function renderAccount(account: LocalAccount): object {
  if (account.type === 'card') {
    return {
      ...COMPANY,
      creditCardAccountId: account.id,
      name: account.name,
      productType: 'PLATINUM',
      creditCardNetwork: 'MASTERCARD',
    };
  }
  const type = account.type === 'savings' ? 'CONTA_POUPANCA' : 'CONTA_DEPOSITO_A_VISTA';
  return {
    ...COMPANY,
    accountId: account.id,
    type,
    compeCode: '999',
    branchCode: '0001',
    number: `0012${account.last4}`,
    checkDigit: '4',
  };
}

export function renderBalances(account: LocalAccount): object {
  return {
    availableAmount: renderAmount(account.balanceMinor),
    blockedAmount: renderAmount(0),
    automaticallyInvestedAmount: renderAmount(0),
    updateDateTime: getTimestamp(),
  };
}

export function renderLimits(account: LocalAccount): object {
  return [
    {
      creditLineLimitType: 'LIMITE_CREDITO_TOTAL',
      consolidationType: 'CONSOLIDADO',
      identificationNumber: account.last4,
      isLimitFlexible: true,
      usedAmount: renderAmount(-account.balanceMinor),
    },
  ];
}

export function renderTransaction(transaction: LocalTransaction, account: LocalAccount): object {
  const { amountMinor, date, instalment } = transaction;
  const amount = renderAmount(Math.abs(amountMinor));
  const commonFields = {
    transactionId: transaction.id,
    transactionName: transaction.description,
    creditDebitType: amountMinor < 0 ? 'DEBITO' : 'CREDITO',
    // Late evening in São Paulo, which is the next day in UTC.
    transactionDateTime: new Date(`${date}T22:30:00-03:00`).toISOString(),
  };
  if (account.type !== 'card') {
    return {
      ...commonFields,
      completedAuthorisedPaymentType: transaction.isPending
        ? 'LANCAMENTO_FUTURO'
        : 'TRANSACAO_EFETIVADA',
      type: 'PIX',
      transactionAmount: amount,
    };
  }
  return {
    ...commonFields,
    identificationNumber: account.last4,
    transactionType: transaction.isCardPayment ? 'PAGAMENTO_FATURA' : 'PAGAMENTO',
    paymentType: instalment ? 'A_PRAZO' : 'A_VISTA',
    chargeIdentificator: instalment?.number,
    chargeNumber: instalment?.count,
    brazilianAmount: amount,
    amount,
    billPostDate: '0001-01-01',
    billForecastDate: instalment?.billMonth ?? getMonth(date),
    payeeMCC: transaction.merchantCategoryCode,
  };
}
