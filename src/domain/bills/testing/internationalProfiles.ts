import type { HouseholdProfile, SeriesProfile } from './householdProfiles';

const debit = { cadence: 'monthly', accountId: 'checking' } as const;
const charge = { cadence: 'monthly', accountId: 'card', lagDays: 1 } as const;

function listAlternatives(
  base: typeof debit | typeof charge,
  rows: [string[], number, number?][],
): SeriesProfile[][] {
  return rows.map(([patterns, amountMinor, variation]) =>
    patterns.map((pattern) => ({ ...base, pattern, amountMinor, variation })),
  );
}

// prettier-ignore
export const BRAZIL_PROFILE: HouseholdProfile = {
  country: 'BR',
  currency: 'BRL',
  series: [
    ...listAlternatives(debit, [
      [['TED RECEBIDA ######## HORIZONTE TECNOLOGIA LTDA', 'PAGTO SALARIO', 'CRED SALARIO ##/####'], 680_000],
      [['Transferência enviada pelo Pix - IMOBILIARIA SAO JORGE LTDA - ##.###.###/0001-##', 'PIX TRANSF MARCOS##/##', 'PIX QRS QUINTOANDAR##/##'], -220_000],
      [['Pagamento de boleto efetuado - CONDOMINIO EDIFICIO AURORA', 'PAG BOLETO COND ED AURORA'], -68_000, 0.05],
      [['DEB AUTOMATICO ENEL SP #########', 'DA ELETROPAULO ########'], -18_000, 0.3],
      [['DEB AUTOMATICO SABESP ##########', 'Pagamento de boleto efetuado - SABESP'], -9000, 0.2],
      [['DEB AUTOMATICO VIVO FIBRA ########', 'DA VIVO-SP ##########'], -12_999],
      [['Pagamento de boleto efetuado - UNIMED PAULISTANA', 'PAG BOLETO UNIMED SEGUROS'], -54_000],
      [['TARIFA PACOTE SERVICOS ##/####', 'TAR PACOTE ITAU %'], -3990],
    ]),
    ...listAlternatives(charge, [
      [['NETFLIX.COM SAO PAULO BR'], -4490], [['DM*SPOTIFY', 'EBN*SPOTIFY'], -2190], [['SMARTFIT MENSALIDADE'], -11_990],
    ]),
  ],
  shops: [
    ['IFD*IFOOD ####', 6, { min: 2500, max: 11_000 }], ['UBER *TRIP HELP.UBER.COM', 8, { min: 900, max: 5000 }],
    ['Compra no débito - PADARIA ESTRELA', 10, [850, 1200, 1850]], ['COMPRA CARTAO ##/## PAO DE ACUCAR ####', 4, { min: 3000, max: 42_000 }],
    ['Transferência enviada pelo Pix - ANA SOUZA - •••.###.###-••', 1.5, [5000, 10_000, 3500]], ['PIX TRANSF JOANA##/##', 2, [5000, 18_000]],
    ['PIX QRS FEIRA DO ZE##/##', 3, { min: 1000, max: 9000 }], ['Pagamento de boleto efetuado - MAGAZINE LUIZA', 0.4, { min: 9000, max: 60_000 }],
    ['POSTO IPIRANGA ###', 2, [10_000, 15_000, 20_000]], ['DM*ALIEXPRESS', 0.7, { min: 2000, max: 15_000 }],
  ],
};

// prettier-ignore
export const GERMANY_PROFILE: HouseholdProfile = {
  country: 'DE',
  currency: 'EUR',
  series: listAlternatives(debit, [
    [['Gutschrift Nordwerk GmbH LOHN/GEHALT ##/####', 'Lohn, Gehalt, Rente Nordwerk GmbH Abrechnung ##/####'], 310_000],
    [['Dauerauftrag Hausverwaltung Berger Miete Whg 3', 'SEPA-Überweisung an Petra Berger Miete %'], -98_000],
    [['SEPA-Basislastschrift Stadtwerke München Abschlag VK #########', 'FOLGELASTSCHRIFT Vattenfall Europe Sales S/########## Strom'], -8400],
    [['SEPA-Lastschrift von Telekom Deutschland GmbH Kd-Nr. ########', 'FOLGELASTSCHRIFT Vodafone GmbH ############ Rechnungsnr'], -4495, 0.05],
    [['SEPA-Lastschrift von HUK-COBURG ###/######', 'FOLGELASTSCHRIFT Allianz Versicherungs-AG Vertrag AS-#######'], -3820],
    [['PayPal Europe S.a.r.l. et Cie S.C.A ############# PP.####.PP . Spotify AB, Ihr Einkauf bei Spotify AB'], -1099],
    [['PayPal Europe S.a.r.l. et Cie S.C.A ############# PP.####.PP . Netflix.com, Ihr Einkauf bei Netflix.com'], -1399],
    [['Lastschrift DB Vertrieb GmbH Deutschlandticket Abo #########'], -5800],
    [['Lastschrift RSG Group GmbH McFIT Beitrag ##.##.'], -2490],
  ]),
  shops: [
    ['Kartenzahlung REWE SAGT DANKE ########//Muenchen/DE', 7, { min: 600, max: 9000 }], ['VISA ALDI SUED ####', 4, { min: 800, max: 7000 }],
    ['KARTENZAHLUNG ####-##-## Baeckerei Hoefer', 8, [320, 480, 690]], ['DM DROGERIEMARKT SAGT DANKE ########', 2, { min: 400, max: 4500 }],
    ['PayPal Europe S.a.r.l. et Cie S.C.A ############# PP.####.PP . eBay, Ihr Einkauf bei eBay', 2, [1099, 2350, 4999, 1500, 799]],
    ['SEPA-Lastschrift von AMAZON PAYMENTS EUROPE S.C.A. ###-#######', 3, { min: 700, max: 8000 }],
    ['Bargeldauszahlung GA NR########', 1.5, [5000, 10_000]], ['Lastschrift DB Vertrieb GmbH Fahrkarte @@@@@@', 0.7, { min: 1900, max: 12_000 }],
  ],
};

// prettier-ignore
export const JAPAN_PROFILE: HouseholdProfile = {
  country: 'JP',
  currency: 'JPY',
  series: [
    ...listAlternatives(debit, [
      [['給与 ｶ)ﾔﾏﾄｼｮｳｼﾞ', '給料振込 カ）ヤマトシヨウジ', '振込 ｶ)ﾔﾏﾄｼｮｳｼﾞ'], 285_000, 0.05],
      [['振込 ｶ)ｻｸﾗﾌﾄﾞｳｻﾝ', '口座振替 ＤＦ．ヤチン', '家賃 ##月分'], -88_000],
      [['電気 ﾄｳｷﾖｳﾃﾞﾝﾘﾖｸ', '東京電力 ##月分', '口座振替３ デンキリヨウ'], -7200, 0.3],
      [['ガス ﾄｳｷﾖｳｶﾞｽ', '東京ガス##月分'], -4300, 0.3],
      [['保険 ﾆﾎﾝｾｲﾒｲ', '口座振替４ ニツセイ'], -9800],
    ]),
    ...listAlternatives(charge, [
      [['ドコモご利用料金 ##月分', 'ｿﾌﾄﾊﾞﾝｸM(##月分)'], -6800, 0.05], [['ＮＥＴＦＬＩＸ．ＣＯＭ', 'ﾈｯﾄﾌﾘｯｸｽ'], -1590],
      [['Ａｍａｚｏｎプライム会費'], -600], [['エニタイムフィットネス'], -7920],
    ]),
  ],
  shops: [
    ['ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ', 12, { min: 150, max: 1400 }], ['ファミリーマート 渋谷##号店', 6, [150, 600, 480]], ['イオン 品川店', 4, { min: 1200, max: 9000 }],
    ['ＡＭＡＺＯＮ．ＣＯ．ＪＰ', 3, [600, 1980, 2480, 990, 3300]], ['モバイルＳｕｉｃａチャージ', 3, [3000, 5000]], ['カード セブンギンコウ', 2, [10_000, 20_000]],
    ['振込 ﾀﾅｶ ﾊﾅｺ', 0.6, [5000, 12_000, 3000]], ['振込 ｶ)ﾐﾄﾞﾘｼｮﾃﾝ', 0.5, { min: 2000, max: 30_000 }], ['スターバックス', 4, [490, 560]],
  ],
};
