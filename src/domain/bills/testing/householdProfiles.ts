export interface SeriesProfile {
  pattern: string;
  cadence: 'weekly' | 'biweekly' | 'semimonthly' | 'monthly';
  accountId: 'checking' | 'card';
  amountMinor: number;
  /** The largest relative change of the amount from one payment to the next. */
  variation?: number;
  /** The most days by which a payment posts late, before any weekend shift. */
  lagDays?: number;
}

const monthlyDebit = { cadence: 'monthly', accountId: 'checking' } as const;
const monthlyCharge = { cadence: 'monthly', accountId: 'card', lagDays: 1 } as const;

/** A household has at most one series of each row. */
// prettier-ignore
const SERIES_PROFILES: SeriesProfile[][] = [
  [
    { ...monthlyDebit, pattern: 'ACME CORP PAYROLL PPD ID: ##########', cadence: 'biweekly', amountMinor: 190_000, variation: 0.03 },
    { ...monthlyDebit, pattern: 'NORTHWIND LLC DIRECT DEP ######', cadence: 'semimonthly', amountMinor: 240_000 },
    { ...monthlyDebit, pattern: 'CONTOSO SALARY %', amountMinor: 420_000 },
    { ...monthlyDebit, pattern: 'GUSTO PAY ######', cadence: 'weekly', amountMinor: 85_000, variation: 0.2 },
  ],
  [
    { ...monthlyDebit, pattern: 'OAKWOOD APARTMENTS RENT %', amountMinor: -165_000 },
    { ...monthlyDebit, pattern: 'ZELLE TO MARIA KOWALSKI CONF# @@@@@@@@', amountMinor: -120_000, lagDays: 2 },
    { ...monthlyDebit, pattern: 'ROCKET MORTGAGE LOAN ########', amountMinor: -210_000 },
  ],
  [
    { ...monthlyDebit, pattern: 'CON EDISON BILL PAYMENT #########', amountMinor: -11_000, variation: 0.4, lagDays: 2 },
    { ...monthlyDebit, pattern: 'TRI-COUNTY COOP ACH ######', amountMinor: -9000, variation: 0.35 },
  ],
  [{ ...monthlyDebit, pattern: 'CITY WATER DEPT REF ########', amountMinor: -4800, variation: 0.25, lagDays: 1 }],
  [{ ...monthlyDebit, pattern: 'COMCAST CABLE ####### WEB ID: ##########', amountMinor: -7999 }],
  [{ ...monthlyCharge, pattern: 'T-MOBILE AUTOPAY ##########', amountMinor: -8500, variation: 0.05 }],
  [{ ...monthlyDebit, pattern: 'GEICO AUTO ##########', amountMinor: -13_200 }],
  [{ ...monthlyDebit, pattern: 'HONDA PMT ########', amountMinor: -38_900 }],
  [{ ...monthlyCharge, pattern: 'NETFLIX.COM ##########', amountMinor: -1549 }],
  [{ ...monthlyCharge, pattern: 'SPOTIFY P@@#@@#@@@ STOCKHOLM', amountMinor: -1199 }],
  [{ ...monthlyCharge, pattern: 'APPLE.COM/BILL 866-712-7753', amountMinor: -299 }],
  [{ ...monthlyCharge, pattern: 'APPLE.COM/BILL 866-712-7753', amountMinor: -1099 }],
  [{ ...monthlyCharge, pattern: 'AMAZON PRIME*@@@@@@@@@', amountMinor: -1499 }],
  [{ ...monthlyCharge, pattern: 'PLANET FITNESS CLUB FEES ####', amountMinor: -2499 }],
  [{ ...monthlyCharge, pattern: 'PAYPAL *BRIGHTLEAF ##########', amountMinor: -800 }],
  [{ ...monthlyDebit, pattern: 'LITTLE OAKS DAYCARE ####', cadence: 'weekly', amountMinor: -21_000 }],
];

type ShopProfile = [
  pattern: string,
  countPerMonth: number,
  prices: number[] | { min: number; max: number },
];

/** Ordinary purchases. Some repeat a price, or share a payee or an amount with a series. */
// prettier-ignore
const SHOP_PROFILES: ShopProfile[] = [
  ['STARBUCKS STORE #####', 10, [450, 450, 575, 625]], ['MTA*NYCT PAYGO', 14, [290]],
  ['WHOLE FOODS MARKET #####', 5, { min: 1500, max: 16_000 }], ['TRADER JOE S ###', 3, { min: 2000, max: 9000 }],
  ['COSTCO WHSE ####', 1, { min: 12_000, max: 26_000 }], ['SHELL OIL ###########', 2.5, [4000, 4000, 5000, 4312, 3877]],
  ['UBER TRIP @@@@@', 3, { min: 900, max: 4200 }], ['CHIPOTLE ####', 2, [1199, 1385, 1549]],
  ['AMAZON MKTPL*@@@@@@@@@', 4, { min: 600, max: 9000 }], ['AMAZON.COM*@@@@@@@@@', 1, [1499, 999, 2499, 3150]],
  ['APPLE.COM/BILL 866-712-7753', 0.4, [99, 499, 599, 1999]], ['TARGET ########', 1.5, { min: 1200, max: 12_000 }],
  ['CVS/PHARMACY #####', 1, { min: 500, max: 4500 }], ['HOME DEPOT ####', 0.7, { min: 900, max: 22_000 }],
  ['AMC THEATRES ####', 0.8, [1699, 3398]], ['ATM WITHDRAWAL ######', 1.2, [6000, 10_000]],
  ['SQ *MARLOWE AND SONS', 1, { min: 1800, max: 7000 }], ['TST* JUNIPER', 1, { min: 3500, max: 9500 }],
  ['SQ *DEAN THE BARBER', 0.7, [3500, 4000]], ['VENMO PAYMENT ##########', 2, [2000, 2500, 5000, 1350, 8000]],
  ['ZELLE TO JAMIE LIN CONF# @@@@@@@@', 0.8, [2000, 5000, 12_000, 4300]], ['PAYPAL *OLDTOWNBOOKS', 0.6, { min: 700, max: 4000 }],
  ['PARKMOBILE ###', 1.5, [250, 400, 800]], ['STEAMGAMES.COM ##########', 0.7, [999, 1499, 1999, 5999]],
];

export interface HouseholdProfile {
  country: string;
  currency: string;
  series: SeriesProfile[][];
  shops: ShopProfile[];
}

export const US_PROFILE: HouseholdProfile = {
  country: 'US',
  currency: 'USD',
  series: SERIES_PROFILES,
  shops: SHOP_PROFILES,
};
