import type { Aggregates } from '../../../src/domain/assistant/aggregates';
import type { Reply } from '../../../src/domain/assistant/chatMessage';
import type { Language } from '../../../src/domain/users/user';
import { answerAffordability } from './answers/answerAffordability';
import { answerBills, answerPayday } from './answers/answerBills';
import { answerBudgets } from './answers/answerBudgets';
import { answerCashFlow } from './answers/answerCashFlow';
import { answerGoals } from './answers/answerGoals';
import { answerNetWorth } from './answers/answerNetWorth';
import { createDecline, createReplyContext, type ReplyContext } from './answers/replyContext';
import { classifyQuestion, type Intent } from './question/classifyQuestion';
import { parseQuestion, type ParsedQuestion } from './question/parseQuestion';
import { isFollowUp, resolveFollowUp } from './question/resolveFollowUp';

export interface QuestionInput {
  question: string;
  language: Language;
  aggregates: Aggregates;
  /** Oldest first. */
  previousQuestions?: readonly string[];
  /** Selects the number and date formats. */
  country?: string;
}

export interface EngineReply extends Reply {
  intent: Intent;
}

const MAX_CONCEPT_COUNT = 2;

function parseInConversation(input: QuestionInput): ParsedQuestion {
  const { question, language, aggregates, previousQuestions = [] } = input;
  const parsed = parseQuestion(question, language, aggregates);
  const previousQuestion = previousQuestions.at(-1);
  if (previousQuestion === undefined || !isFollowUp(parsed)) return parsed;
  return resolveFollowUp(
    parsed,
    parseInConversation({
      ...input,
      question: previousQuestion,
      previousQuestions: previousQuestions.slice(0, -1),
    }),
  );
}

function explainConcepts(context: ReplyContext, { concepts }: ParsedQuestion): Reply {
  const paragraphs = concepts.slice(0, MAX_CONCEPT_COUNT).map(context.explainConcept);
  return {
    type: 'education',
    text: [...paragraphs, context.translate('disclaimer')].join('\n\n'),
    figures: [],
  };
}

function refuseAdvice(context: ReplyContext): Reply {
  const text = context.joinSentences([
    context.translate('adviceRefusal'),
    context.translate('disclaimer'),
  ]);
  return { type: 'advice_refusal', text, figures: [] };
}

const REPLY_BUILDERS: Record<Intent, (context: ReplyContext, question: ParsedQuestion) => Reply> = {
  advice: refuseAdvice,
  education: explainConcepts,
  spending: (context, question) => answerCashFlow(context, question, 'spending'),
  income: (context, question) => answerCashFlow(context, question, 'income'),
  savings: (context, question) => answerCashFlow(context, question, 'savings'),
  netWorth: answerNetWorth,
  budgets: answerBudgets,
  goals: answerGoals,
  bills: answerBills,
  payday: answerPayday,
  afford: answerAffordability,
  unknown: (context) => createDecline(context, context.translate('notUnderstood')),
};

/** The built-in engine. Every amount in the reply is computed from `aggregates` and cited. */
export function answerQuestion(input: QuestionInput): EngineReply {
  const { aggregates, language, country } = input;
  const question = parseInConversation(input);
  const intent = classifyQuestion(question, aggregates.today);
  return {
    ...REPLY_BUILDERS[intent](createReplyContext(aggregates, language, country), question),
    intent,
  };
}
