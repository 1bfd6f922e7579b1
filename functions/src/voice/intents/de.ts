import type { IntentVocabulary } from './intentVocabulary';

export const GERMAN_INTENTS: IntentVocabulary = {
  defaultCountry: 'DE',
  cues: {
    reminder: `erinner(e|st du)? (mich|uns), erinnern, ((erstelle?|stelle?|setze?) )?(einen? )?(erinnerung*|wecker), nicht vergessen, vergiss nicht,
      denk(e)? d(a)?ran, d(a)?ran denken, sag mir bescheid, wecke? mich`,
    command: `(?<!@ )(trage?|plane?|setze?|buche|notiere?|füge?)( mir)?, eintragen, einplanen, hinzufügen, (in|im|zum) (den |meinen |meinem )?kalender`,
    appointment: `*termin, *besprechung, *meeting, *treffen, treffe, *gespräch, telefonat, call, verabred*, (*essen|kaffee|frühstück) (mit|bei),
      *party, *feier, *geburtstag, hochzeit*, *arzt, *ärztin, friseur, *training, *kurs, *stunde, *unterricht, prüfung, yoga, physio*,
      flug, besuch, elternabend`,
    task: '(ich )?muss( ich)?( noch)?, anrufen, abholen, kaufen, rausbringen, nehmen, gießen, kündigen, verlängern, abgeben',
    spent: `ausgegeben, bezahlt, gezahlt, gekauft, gekostet, kostete, geholt, besorgt, bestellt, gelassen, geblecht, hingelegt, verballert,
      (?<!mir…)überwiesen, ausgabe( von)?, gegessen, getrunken, getankt, eingekauft, abgehoben, gespendet, wurden?…abgebucht`,
    received: `bekommen, erhalten, gekriegt, verdient, eingenommen, verkauft, gewonnen, eingegangen, gutgeschrieben,
      (?<=(hat|haben|wurden?)…mir…)(überwiesen|gezahlt|bezahlt|gegeben|geschenkt|geschickt)`,
    amountedTo: `war, waren`,
    arrived: `(an|rein)?gekommen, kam, ist da`,
    refund: '*erstatt*, zurück(bekommen|gekriegt|gezahlt|überwiesen|erhalten), gutschrift, retoure',
    due: `fällig, (be)?zahlen, (ich )?(be)?zahle, überweisen, zahlbar, abgebucht, abbuchung, eingezogen, geh(t|en)(?=…(ab|weg|runter)(?!@)), verlängert sich`,
    payday: 'zahltag, (ich )?(bekomme?|kriege?|verdiene|erhalte)( ich)?, kommt',
    bill: '*rechnung, rate, *beitrag, *abschlag, kredit*',
    subscription: '*abos?, abonn*, mitgliedschaft',
    smallTalk:
      'wie, was, wer, wo, warum, wetter, hallo, danke, guten (morgen|tag|abend), test, vergiss es',
    unitPrice: `je, (pro|das) stück`,
    correction: 'nein, nee, ich meine, sorry, quatsch',
  },
  fillers:
    'ähm?, hm, also, bitte, mal, gerade, grad, eben, halt, so, insgesamt, d(a)?ran, kannst du( mich)?, ich, habe?n?, hat, wir, mir',
  leadingWords: `de[rnms], die, das, eine?[nmr]?, meine?[nmr]?, fürs?, für'n, nen?, muss, ans?, am, im, in, beim?, um, zu[mr]?, vo[nm], auf, über, und, dass,
    ist, sind, es, noch`,
  trailingWords: `de[rnms], die, das, eine?[nmr]?, für, an, am, im, in, um, zu[mr]?, vo[nm], über, und, ist, sind, wird, werden, bis, ab, gegen,
    immer, jeweils, etwa, ungefähr, hinzu, beträgt, kostet, in höhe, noch`,
};
