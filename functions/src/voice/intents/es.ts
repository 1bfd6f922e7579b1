import type { IntentVocabulary } from './intentVocabulary';

export const SPANISH_INTENTS: IntentVocabulary = {
  defaultCountry: 'ES',
  cues: {
    reminder: `recuérdame(lo)?, recordame, recordarme, recordar, acuérdame, avísame, despiértame, acuérdate, ((pon(me)?|crea|añade|agrega) )?(una? )?(recordatorio|alarma),
      que no se me (olvide|pase), no (me dejes )?olvid(ar|es)(me)?, haceme acordar,
      dame un toque, recuerda(me)?, recordá, acordate, dime(?=…que )`,
    command: `agenda(r|me)?, agende, programa(r|me)?, programe, reserv(a|e|ar|ame), organiza(r|me)?, (?<!@ )(apunta(me)?|pon(me)?|agrega|añade),
      (a|en) (mi|el|la) (calendario|agenda)`,
    appointment: `citas?, reuni(ón|ones), junta, turno, entrevista, evento, llamada, (comida|cena|almuerzo|café|desayuno) con, quedado, quedo,
      fiesta, cumple(años)?, aniversario, boda, dentista, médic[oa], doctora?, consulta, revisión, clases?, examen, entrenamiento,
      gimnasio, yoga, peluquería, corte de pelo, veterinario, vuelo, visita, fisio*`,
    task: '(tengo|hay) que, necesito, debo, (?<!@ )(llamar|comprar|tomar|recoger|sacar|llevar|mandar|enviar|renovar|cancelar|lavar|limpiar|regar|ordenar|devolver|imprimir|planchar|cambiar)',
    spent: `(me )?gasté, gastamos, pagué, pagamos, (me )?compré, compramos, (me |nos )?(costó|costaron|salió|salieron), me dejé,
      (me )?(he|hemos) (gastado|pagado|comprado|dejado|echado|puesto), (me )?han? (costado|salido), (me|nos) (cobr(ó|aron)|han? cobrado|clavaron),
      acabo de (pagar|gastar|comprar), eché, puse, pedí, tomé, cargué, le (di|mandé|hice), transferí, gasto de, comí, cené, almorcé, desayuné, saqué, retiré, doné,
      (le )?presté, le (he )?(devolví|devuelto|reembolsé|prestado), se me fueron`,
    received: `(he )?(cobré|cobrado), (he )?(recibí|recibido), (he )?(gané|ganado), (he )?(vendí|vendido), me (entró|entraron|cayó|tocaron),
      me (pag|ingres|deposit|mand|envi|regal|pas)(ó|aron), acabo de (cobrar|recibir|ganar|vender), (?!medio)me (dio|dieron|transfiri(ó|eron)|hizo un bizum),
      me han? (pagado|ingresado|depositado|dado|mandado|enviado|transferido|regalado|hecho un bizum),
      me (prestó|prestaron|han? prestado)`,
    amountedTo: `fue, fueron, han? sido`,
    arrived: `me (llegó|llegaron|han? llegado)`,
    refund: '(me )?(reembols*|devolvi(ó|eron)|han? devuelto|regresaron), devolución',
    due: `vencen?, vencimiento, (tengo que|hay que|debo|voy a|toca|a|por) pagar, (?<!@ )pagar(les?)?, (?<!(un|el|de) )pago, se (paga|renueva|cobra|carga),
      me (cobran|cargan|pasan), fecha límite`,
    payday:
      '(?<!(un|el) )cobro, cobraré, voy a (cobrar|recibir), me van? a (pagar|ingresar|depositar), me (pagará|ingresará)n?, gano, recibo(?! del?), me (pagan|ingresan|depositan|llega|entra), día de (pago|cobro|paga)',
    receivable: '(me|nos) debe[ns]?',
    bill: 'facturas?, (el )?recibo del?, cuotas?, letra, mensualidad, tarjeta de crédito',
    subscription: 'suscri*, subscri*, membresía',
    smallTalk: `qué (tal|hora|tiempo|día|es), cuál, cuánto, cómo, quién, dónde, hola, gracias, buen[oa]s (días|tardes|noches), probando, olvídalo,
      adiós, nos vemos, hasta luego`,
    unitPrice: `cada (una|1)`,
    correction: 'no, digo, perdón, mejor dicho, en realidad',
  },
  outOfScope:
    'cuántos? (es|son|cuesta|vale|gasté|he|llevo|tengo|me), puedo (gastar|permitirme), (cancela|anula|borra|elimina)(?=…(reunión|cita|junta|evento|recordatorio))',
  incomePhrases: `(client(e|a|es)|jef[ea]|empresa|inquilin[oa]) (ya |me |nos )?(ha )?(pagó|pagado|abonó|abonado|ingresó|transfirió|depositó),
    me (abon(ó|aron)|han? abonado), vendiendo, (de|por|con) la venta`,
  paymentDemands: 'multas?, facturas?',
  uncategorizedServices:
    'pelo, peluquería, barber(o|ía), manicura, uñas, tintorería, lavandería, veterinario, propina, tabaco',
  surcharges: 'propina, envío, comisión, iva',
  additionWords: '(y )?más( una?)?, y( dejé)?( una?)?',
  fillers:
    'pues, bueno, ehm?, o sea, oye, vale, a ver, por favor, porfa, acabo de, anota, registra, en total',
  leadingWords:
    'yo, me, se, tengo, hay, el, l[ao]s?, una?, un[oa]s, mis?, en, del?, al?, con, por, para, y, que, es, son, hacer',
  trailingWords: `me, el, l[ao]s?, una?, un[oa]s, en, del?, al?, con, por, para, y, que, es, son, como, solo, hasta, antes, sobre, cuesta,
    siempre, mi`,
};
