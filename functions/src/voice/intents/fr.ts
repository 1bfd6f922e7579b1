import type { IntentVocabulary } from './intentVocabulary';

export const FRENCH_INTENTS: IntentVocabulary = {
  defaultCountry: 'FR',
  cues: {
    reminder: `rappel(le|les|ez) moi, me rappeler, (fais|faites) moi penser, préviens-moi, réveille-moi, ((mets|crée|ajoute)( moi)? )?(une? )?(rappel|alarme),
      (ne |il faut |faut )?pas (que j')?oublier?, n'oublie pas, penser? à`,
    command: `(?<!@ )(note|ajouter?|mets|cale|bloque|prévois|inscris)( moi)?, planifier?, programmer?, programmée?, réserve[rz]?,
      (à|dans|sur) (mon |l')(calendrier|agenda)`,
    appointment: `rendez-vous, rdv, réunions?, entretien, événement, appel, visio, (déj(euner)?|dîner|café|verre|apéro) (avec|chez), fête, soirée,
      anniversaire, mariage, dentiste, médecin, docteur, kiné, consultation, coiffeur, cours, examen, entraînement, séance, yoga,
      vétérinaire, vol, visite, je vois`,
    task: `je dois, (il )?faut( que)?, (?<!@ )(appeler|acheter|prendre|sortir|récupérer|envoyer|renouveler|annuler|arroser)`,
    spent: `(j'ai|on a|nous avons) (dépensé|payé|acheté|réglé|mis|pris|fait|claqué|lâché|filé|commandé|donné|envoyé|viré|laissé), dépensé, payé,
      acheté, claqué, (m'a |m'ont |a )?coûté, (j')?en (ai|a) eu pour, viens (de payer|de dépenser|d'acheter), (m'est )?revenu à, été (débité|facturé), dépense de,
      mangé, dîné, retiré`,
    received: `(j'ai )?(reçu|touché|gagné|encaissé|vendu|perçu), été payée?, (m'a|m'ont) (versé|payé|viré|donné|envoyé|offert|filé|fait un virement),
      viens de (recevoir|toucher|gagner|vendre)`,
    amountedTo: `c'était, ça (m')?a fait`,
    arrived: `est (tombée?|arrivée?)`,
    refund: `(m'a |m'ont |été )?rembours*, (m'a|m'ont) rendu`,
    due: `(est )?à (payer|régler), (je dois|faut|vais) (payer|régler), (?<!@ )payer, je pa[iy]e, échéance, (est |sera )?prélevée?s?, prélèvement,
      (est )?(due|exigible), se renouvelle, date limite`,
    payday:
      'je (touche|reçois|gagne|perçois), (je suis|serai) payée?, (je )?vais (recevoir|toucher|être payée?), recevrai, toucherai, tombe, arrive, (est )?versée?, jour de pa[iy]e',
    bill: 'factures?, mensualités?, crédit, cotisation',
    subscription: 'abonnements?, abo, abonnée?',
    smallTalk:
      'quel(le)?, combien, comment, pourquoi, bonjour, bonsoir, salut, allô, merci, météo, test, ça va, laisse tomber',
    unitPrice: `chacune?, (la )?pièce`,
    correction: 'non, enfin, pardon, plutôt, je veux dire',
  },
  fillers: `euh, ben, bah, alors, bon, du coup, genre, voilà, s'il (te|vous) plaît, veuillez, en tout, au total, peux-tu, tu peux`,
  leadingWords: `j'ai, je, j, on, ce, j'ai eu, il y a, ça, me, m, les?, la, l, une?, des, du, de, d, mon, ma, mes, à, aux?, en, pour, chez, dans, sur, et,
    que, c'est, est`,
  trailingWords: `ça, je, les?, la, l, une?, des, du, de, d, à, aux?, en, pour, et, qui, c'est, est, vers, environ, partir, avant, mon, coûte`,
};
