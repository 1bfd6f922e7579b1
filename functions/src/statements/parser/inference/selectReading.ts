import type { SignConvention } from '../../../../../src/domain/statements/parseResult';
import type { TableSection } from '../statementTable';
import { deriveFactorsFromBalance } from './deriveFactorsFromBalance';
import type { Layout } from './inferLayout';
import { listEntrySets } from './listEntrySets';
import type { Entry, TableEntries } from './readEntries';
import {
  findMatchingPair,
  reconcileBalances,
  type Reconciliation,
  type SignedEntry,
  sumEntries,
} from './reconcileBalances';
import {
  applySectionFactors,
  guessSignConvention,
  listMarkedFactors,
  type SignFactor,
} from './resolveSigns';
import { MIN_PROOF_SHARE } from './selectMoneyColumns';

/** One way to turn the entries into signed transactions. */
export interface Reading {
  rows: SignedEntry[];
  /** Entries that may be transactions but are not among `rows`. */
  rejectedEntries: Entry[];
  convention: SignConvention;
  isSignUncertain: boolean;
  reconciliation: Reconciliation;
}

export interface ReadingOptions {
  layout: Layout;
  isLiability: boolean;
  country: string;
  hintedConvention?: SignConvention;
}

const MAX_SECTION_COUNT = 250;

/** A fee is subtracted unless the amount's header says that it is net. */
function listFeeChoices({ feeColumn, plan }: Layout): boolean[] {
  if (!feeColumn) return [false];
  const isIncluded =
    /total/i.test(feeColumn.header) ||
    plan.terms.some(({ column }) => column.roles.isBilled || /total/i.test(column.header));
  return [!isIncluded, isIncluded];
}

function signEntries(
  entries: Entry[],
  factors: SignFactor[],
  convention: SignConvention,
  isFeeSubtracted: boolean,
): SignedEntry[] {
  return entries.flatMap((entry, index) => {
    const factor = factors[index] ?? (convention === 'positive-is-inflow' ? 1 : -1);
    return factor === 'unknown'
      ? []
      : { entry, amountMinor: entry.amountMinor * factor - (isFeeSubtracted ? entry.feeMinor : 0) };
  });
}

/** Yields the readings from the most to the least likely, so that the search can stop at the first that reconciles. */
function* generateReadings(
  { entries: allEntries, statedBalances }: TableEntries,
  options: ReadingOptions,
): Generator<Reading> {
  const { layout, isLiability, hintedConvention } = options;
  for (const entries of listEntrySets(allEntries)) {
    const markedFactors = listMarkedFactors(entries, layout.plan, isLiability);
    const factors = applySectionFactors(entries, markedFactors, isLiability);
    const unsettledEntries = entries.filter(
      ({ amountMinor }, index) => amountMinor !== 0 && factors[index] === undefined,
    );
    // Purchases that a card lists unsigned under a heading show its convention too.
    const headedPurchases = entries.filter(
      (_, index) => isLiability && factors[index] === -1 && markedFactors[index] === undefined,
    );
    const guess = guessSignConvention(
      unsettledEntries.length > 0 ? [...unsettledEntries, ...headedPurchases] : [],
      layout.plan,
      options,
    );
    const likely = hintedConvention ?? guess.convention;
    const opposite = likely === 'positive-is-inflow' ? 'positive-is-outflow' : 'positive-is-inflow';
    const signChoices: [() => SignFactor[] | undefined, SignConvention][] = [
      [() => factors, likely],
      [() => markedFactors, likely],
      // A card's balances reconcile with both conventions, because its debt is printed with either sign.
      [() => (isLiability ? undefined : factors), opposite],
      [
        () =>
          layout.plan.isDirected
            ? undefined
            : deriveFactorsFromBalance(entries, statedBalances, isLiability),
        'positive-is-inflow',
      ],
    ];
    for (const [listFactors, convention] of signChoices) {
      const chosenFactors = listFactors();
      if (!chosenFactors) continue;
      for (const isFeeSubtracted of listFeeChoices(layout)) {
        const rows = signEntries(entries, chosenFactors, convention, isFeeSubtracted);
        const reconciliation = reconcileBalances(rows, statedBalances, isLiability);
        const isProven =
          scoreReconciliation(reconciliation) > 0 &&
          (!isLiability || !chosenFactors.includes(undefined));
        const isSignUncertain = guess.isUncertain && !hintedConvention && !isProven;
        yield {
          rows,
          rejectedEntries: listRejectedEntries(allEntries, rows, reconciliation),
          convention,
          isSignUncertain,
          reconciliation,
        };
      }
    }
  }
}

function listRejectedEntries(
  entries: Entry[],
  rows: SignedEntry[],
  { isComplete }: Reconciliation,
): Entry[] {
  if (isComplete || rows.length === entries.length) return [];
  const acceptedEntries = new Set(rows.map(({ entry }) => entry));
  const carriesDates = rows.some(({ entry }) => entry.dateSource === 'carried');
  return entries.filter(
    (entry) =>
      !acceptedEntries.has(entry) &&
      entry.amountMinor !== 0 &&
      (entry.dateSource !== 'suspect' || carriesDates),
  );
}

/** 0 when the balances prove nothing. */
function scoreReconciliation({ isComplete, stepShare = 0 }: Reconciliation): number {
  return (isComplete ? 2 : 0) + (stepShare >= MIN_PROOF_SHARE ? stepShare : 0);
}

/** Leaves out a section, or all sections from one on, if the rest then reconciles: they belong to another account or are an annex. */
function dropForeignSections(
  reading: Reading,
  { statedBalances }: TableEntries,
  isLiability: boolean,
): Reading {
  const firstOpening = statedBalances.find(({ kind }) => kind === 'opening');
  const boundingBalances = statedBalances.filter(
    (balance) => balance === firstOpening || balance.kind === 'closing',
  );
  const sections = [...new Set(reading.rows.map(({ entry }) => entry.row.section))];
  if (!firstOpening || sections.length > MAX_SECTION_COUNT) return reading;
  const exclusions: TableSection[][] = [
    ...sections.map((_, index) => sections.slice(index)),
    ...sections.map((section) => [section]),
  ];
  for (const excludedSections of exclusions.map((list) => new Set(list))) {
    const rows = reading.rows.filter(({ entry }) => !excludedSections.has(entry.row.section));
    if (rows.length === 0 || !findMatchingPair(boundingBalances, sumEntries(rows), isLiability))
      continue;
    const rejectedEntries = reading.rows
      .map(({ entry }) => entry)
      .filter(({ row }) => excludedSections.has(row.section));
    return {
      ...reading,
      rows,
      rejectedEntries,
      reconciliation: reconcileBalances(rows, boundingBalances, isLiability),
    };
  }
  return reading;
}

/** The most likely reading, unless the file's balances prove another. */
export function selectReading(
  tableEntries: TableEntries,
  options: ReadingOptions,
): Reading | undefined {
  let best: Reading | undefined;
  for (const reading of generateReadings(tableEntries, options)) {
    if (
      !best ||
      scoreReconciliation(reading.reconciliation) > scoreReconciliation(best.reconciliation)
    )
      best = reading;
    const { check, stepShare = 1 } = best.reconciliation;
    if (check.status === 'matched' && stepShare === 1) break;
  }
  return best && !best.reconciliation.isComplete
    ? dropForeignSections(best, tableEntries, options.isLiability)
    : best;
}
