import type { IntentVocabulary } from './intentVocabulary';

export const PORTUGUESE_INTENTS: IntentVocabulary = {
  defaultCountry: 'BR',
  cues: {
    reminder: `(me )?lembr(a|e|ar)( me)?, (me )?avis[ae]( me)?, me acord[ae], ((cri[ae]r?|coloca|bota|põe|adicionar?) )?(um )?(lembrete|alarme),
      não (me deix[ae]|deixa eu|posso) esquecer, não esque(ce|ça|cer)`,
    command: `(vamos )?(marc(a|ar)|marque|agend(a|ar|e))( aí)?( pra mim)?, reserv(ar|e), (coloca|põe|bota|adiciona)…(agenda|calendário),
      n[ao] (minha |meu )?(agenda|calendário)`,
    appointment: `reuni(ão|ões), consulta, compromisso, encontro, entrevista, evento, (almoço|jantar|café) com, festa, aniversário,
      casamento, dentista, médic[oa], exame, aula, prova, treino, academia, terapia, cabeleireiro, barbeiro, corte de cabelo,
      manicure, veterinário, voo, call, visita, churrasco`,
    task: '(eu )?(preciso|tenho (que|de)), (?<!@ )(ligar|comprar|tomar|buscar|pegar|levar|mandar|enviar|renovar|cancelar)',
    spent: `gastei, gastamos, paguei, pagamos, comprei, compramos, custou, custaram, saiu( por)?, torrei,
      botei, coloquei, pus, deixei, pedi, peguei, tomei, dei, mandei, transferi, fiz um pix, (me )?cobr(ou|aram), gasto de, despesa( de)?,
      acabei de (pagar|gastar|comprar), almocei, jantei, abasteci, saquei, doei, comi`,
    received: `recebi, recebemos, ganhei, caiu, caíram, entrou, entraram, pingou, acabei de (receber|ganhar|vender), vendi, faturei, depositaram,
      me (pagou|pagaram|mandou|mandaram|deu|deram|transferiu|passou|depositou|enviou|fez um pix)`,
    amountedTo: `foi, foram, deu, deram, ficou( em)?`,
    arrived: `chegou, chegaram, veio`,
    refund: 'reembols*, estorn*, (me )?devolve(u|ram), devolução, cashback, de volta',
    due: `vence(m|ndo|r)?, vencimento, (te(nho|m|mos) (que|de)|preciso|vou|a|para|pra) pagar, (?<!@ )pagar, (eu )?pago, renova, debita,
      débito automático, (é |será )?(cobrad|debitad)[oa], cobra`,
    payday:
      '(eu )?(recebo|ganho), vou (receber|ganhar), (vai|vão) me pagar, (vai )?(cai|cair), entra, dia d[eo] pagamento, me paga',
    bill: 'contas? d[aeo], plano de saúde, boletos?, faturas?, parcelas?, prestaç*, mensalidade',
    subscription: 'assinaturas?, assinei, assino',
    smallTalk:
      'qual, quanto, como, quem, onde, por que, olá, oi, alô, obrigad[oa], bom dia, boa (tarde|noite), testando, previsão, deixa pra lá',
    unitPrice: `cada( uma?)?`,
    correction: 'não, quer dizer, aliás, na verdade, ops, digo',
  },
  fillers:
    'então, tipo, né, aí, ahn?, hum, por favor, acabei de, anota, registra, ao todo, no total',
  leadingWords: `eu, me, tenho, tem, [oa]s?, uma?, uns, umas, meus?, minhas?, n[oa]s?, numa?, em, de, d[oa]s?, com, por, para, pr[ao],
    pel[oa], e, que, só, mais`,
  trailingWords: `eu, [oa]s?, uma?, uns, umas, n[oa]s?, em, de, d[oa]s?, com, por, para, pr[ao], pel[oa], aos?, e, que, são, até,
    apenas, só, sempre, meu, lá, custa, no valor`,
};
