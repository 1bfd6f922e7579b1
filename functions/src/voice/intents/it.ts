import type { IntentVocabulary } from './intentVocabulary';

export const ITALIAN_INTENTS: IntentVocabulary = {
  defaultCountry: 'IT',
  cues: {
    reminder: `ricordami, ricordarmi, ricordamelo, ricorda(re|ti)?, avvisami, svegliami, avvertimi, ((imposta|crea|aggiungi|metti(mi)?) )?(una? )?(promemoria|sveglia),
      non (farmi |devo )?(dimenticar|scordar)(e|mi|ti), fammi ricordare,
      dimmi(?=…di ), fammi (uno squillo|sapere)`,
    command: `(?<!@ )(segna(mi)?|metti(mi)?|aggiungi|inserisci), fissa(mi|re)?, prenota(mi|re)?, programma(re)?, organizza,
      (in|sul|nel|al|nell') (mio )?(calendario|agenda)`,
    appointment: `appuntament[oi], riunion[ei], incontro, colloquio, evento, call, (pranzo|cena|caffè|aperitivo) (con|da(?! [0-9])), festa, compleanno,
      anniversario, matrimonio, dentista, medico, dottor*, visita, parrucchier[ea], barbiere, lezione, corso, esame, allenamento, palestra,
      yoga, calcetto, veterinario, volo, vedo`,
    task: `devo, bisogna, (?<!@ )(chiamare|comprare|prendere|ritirare|portare|mandare|rinnovare|disdire|annaffiare),
      andare a (prendere|ritirare)`,
    spent: `(ho |abbiamo )?(speso|pagato|comprato|acquistato|ordinato|sborsato), (ho|abbiamo) (preso(?!…(stipendio|tredicesima|bonus|pensione))|fatto|messo|lasciato|dato|mandato),
      (mi )?(è |sono )?costat[oaie], mi sono (comprat|pres)[oa], (mi )?(è|sono) venut[oaie], (mi hanno )?addebitato, mangiato, pranzato,
      cenato, prelevato, (ho|abbiamo) (rimborsato|restituito|ridato|prestato), se ne sono andati`,
    received: `(ho )?(ricevuto|incassato|guadagnato|venduto|vinto), (mi )?(è|sono) entrat[oaie], (mi hanno )?accreditat[oi],
      mi (ha|hanno) (pagato|dato|mandato|versato|regalato|bonificato|girato|fatto un bonifico),
      mi (ha|hanno) prestato`,
    amountedTo: `era, erano, (è|sono) stat[oaie]`,
    arrived: `(mi )?(è|sono) arrivat[oaie]`,
    refund: '(mi (ha|hanno) )?(rimbors*|restituito|ridato)',
    due: `scad(e|ono|enza), in scadenza, (da|devo|bisogna) pagare, (?<!@ )pagare, pago, si (rinnova|paga), rinnovo, addebito, viene addebitat[oa],
      mi (addebitano|scalano)`,
    payday:
      'prendo, ricevo, riceverò, prenderò, mi pagher(à|anno), mi arriverà, guadagno, mi (pagano|accreditano), (mi )?(arriva|entra), giorno di paga',
    bill: 'bollett[ae], fattur[ae], rat[ae], canone',
    subscription: 'abbonament[oi], abbonat[oa], iscrizione',
    smallTalk: `che (tempo|ore|giorno), qual[ei]?, quanto, come, chi, dove, perché, ciao, grazie, buongiorno, buonasera, prova, lascia (stare|perdere),
      va bene, ci vediamo`,
    unitPrice: `l'(1|una), ciascun[oa], cadaun[oa]`,
    correction: 'no, anzi, cioè, scusa, volevo dire',
  },
  outOfScope:
    'quant[oi] (è|sono|fa|fanno|costa|vale|ho|mi), posso (spendere|permettermi), (annulla|cancella|elimina|disdici)(?=…(riunione|appuntamento|evento|promemoria))',
  incomePhrases: `(client[ei]|capo|azienda|inquilin[oa]) (mi |ci )?(ha|hanno) (pagato|saldato|versato|mandato), mi (ha|hanno) saldato,
    vendendo, dalla vendita, in entrata, tirato su, per un lavoretto`,
  paymentDemands: 'mult[ae], bollett[ae], fattur[ae]',
  uncategorizedServices:
    'barbiere, parrucchier[ea], capelli, estetista, lavanderia, veterinario, mancia, sigarette, tabaccaio',
  fillers:
    'ehm?, allora, dunque, tipo, praticamente, appena, per (favore|piacere), in (tutto|totale), puoi',
  leadingWords: `io, ho, mi, c'è, il, l[oae]?, i, gli, un[oa]?, mi[oa], di, d, del(l[oae]?)?, dei, a, al(l[oae]?)?, ai, da, dal(l[oa]?)?, in,
    nel(l[oa]?)?, per, su, e, che, sono`,
  trailingWords: `mi, il, l[oae]?, i, un[oa]?, di, del(l[oae]?)?, a, al(l[oae]?)?, dal?, in, per, e, che, sono, entro, circa, verso, sempre, costa`,
};
