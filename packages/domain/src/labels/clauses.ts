import { takeRightWhile } from 'es-toolkit';
import { ADVISORY_ROLES } from './roleGroups';
import { hasAnyRole, hasRole, isFood, isProse, isWord, type Token } from './tokens';

type CueKind = 'heading' | 'declaration' | 'advisory' | 'serving' | 'nutrition' | 'packaging';

/** A sentence, or the part of one that starts at a cue such as "may contain". */
export interface Clause {
  cue: CueKind | null;
  tokens: Token[];
  hasFood: boolean;
}

const LOOKAHEAD_TOKEN_COUNT = 4;
const MAX_LEAD_IN_TOKEN_COUNT = 12;

/** "Contains 2% or less of" and "contains one or more of" continue an ingredient list. */
const AMOUNT_WORDS = new Set(['less', 'one', 'two', 'not', 'moins', 'menos']);

/** Returns the balanced brackets. Photos and typing often lose one of a pair. */
export function findPairedBrackets(tokens: Token[]): Set<Token> {
  const pairedBrackets = new Set<Token>();
  const openBrackets: Token[] = [];
  for (const token of tokens) {
    if (token.kind === 'open') openBrackets.push(token);
    const openingBracket = token.kind === 'close' ? openBrackets.pop() : undefined;
    if (openingBracket) pairedBrackets.add(openingBracket).add(token);
  }
  return pairedBrackets;
}

/** Without a colon, "ingredients" is a heading only at the start of a sentence or before a food. */
function isHeading(tokens: Token[], index: number, clause: Clause): boolean {
  const followingTokens = tokens.slice(index + 1, index + 1 + LOOKAHEAD_TOKEN_COUNT);
  if (followingTokens[0]?.kind === 'colon') return true;
  if (clause.cue === 'advisory' || clause.cue === 'declaration') return false;
  if (followingTokens.some(isProse)) return false;
  return (
    clause.tokens.length === 0 ||
    (followingTokens[0]?.kind !== 'stop' && followingTokens.some(isFood))
  );
}

/** True for the "trace" of the nutrition rows "Fat trace trace" and "Fibre trace 0.1 g". */
function isTableValue(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || token.text.includes(' ')) return false;
  return (
    previous?.text === token.text ||
    next?.text === token.text ||
    next?.kind === 'quantity' ||
    (hasRole(previous, 'nutrient') && hasAnyRole(next, ['nutrient', 'prose']))
  );
}

/** A second "may contain" starts its own advisory, unlike the "traces" of "may contain nut traces". */
function isAdvisoryStart(tokens: Token[], index: number, clause: Clause): boolean {
  if (isTableValue(tokens, index)) return false;
  if (clause.cue !== 'advisory') return true;
  return clause.hasFood && hasRole(tokens[index], 'advisory') && !isFood(tokens[index - 1]);
}

function isDeclaration(tokens: Token[], index: number, clause: Clause): boolean {
  const next = tokens[index + 1];
  if (next?.kind === 'quantity' || AMOUNT_WORDS.has(next?.text ?? '')) return false;
  // Inside an advisory, "cereals that contain gluten" and "other allergens" declare nothing.
  if (clause.cue === 'advisory') return isFood(tokens[index - 1]) || !isWord(tokens[index - 1]);
  return clause.cue !== 'declaration';
}

function getCueKind(tokens: Token[], index: number, clause: Clause): CueKind | null {
  const token = tokens[index];
  if (hasRole(token, 'heading') && isHeading(tokens, index, clause)) return 'heading';
  if (hasAnyRole(token, ADVISORY_ROLES)) {
    return isAdvisoryStart(tokens, index, clause) ? 'advisory' : null;
  }
  if (hasRole(token, 'declaration') && isDeclaration(tokens, index, clause)) return 'declaration';
  if (hasRole(token, 'serving') && clause.cue === null && !clause.hasFood) return 'serving';
  if (hasRole(token, 'nutrition')) return 'nutrition';
  return hasRole(token, 'packaging') ? 'packaging' : null;
}

/** Removes and returns the words that lead to an advisory's cue: "made in a nut-free" factory. */
function takeLeadIn({ tokens }: Clause): Token[] {
  const leadIn = takeRightWhile(
    tokens.slice(-MAX_LEAD_IN_TOKEN_COUNT),
    (token, index, lastTokens) =>
      isWord(token) && (!isFood(token) || hasRole(lastTokens[index + 1], 'negatingSuffix')),
  );
  return tokens.splice(tokens.length - leadIn.length);
}

/**
 * Splits `tokens` into clauses, ordered by their start. An advisory in brackets is its own clause,
 * and the clause around it continues after it.
 */
export function splitClauses(tokens: Token[]): Clause[] {
  const pairedBrackets = findPairedBrackets(tokens);
  const clauses: Clause[] = [];
  function startClause(cue: CueKind | null, leadIn: Token[] = []): Clause {
    const newClause = { cue, tokens: leadIn, hasFood: false };
    clauses.push(newClause);
    return newClause;
  }

  let clause = startClause(null);
  let nested: { advisory: Clause; depth: number } | null = null;
  let depth = 0;
  for (const [index, token] of tokens.entries()) {
    if (pairedBrackets.has(token)) depth += token.kind === 'open' ? 1 : -1;
    if (nested && (depth < nested.depth || token.kind === 'stop')) nested = null;

    const cue = depth === 0 ? getCueKind(tokens, index, clause) : null;
    if (cue) {
      clause = startClause(cue, cue === 'advisory' ? takeLeadIn(clause) : []);
    } else if (clause.cue === 'heading' && token.kind !== 'colon') {
      clause = startClause(null);
    } else if (depth > 0 && !nested && hasAnyRole(token, ADVISORY_ROLES)) {
      nested = { advisory: startClause('advisory'), depth };
    }

    const owner = nested?.advisory ?? clause;
    owner.tokens.push(token);
    owner.hasFood ||= isFood(token);
    if (token.kind === 'stop' && depth === 0) clause = startClause(null);
  }
  return clauses.filter((candidate) => candidate.tokens.some(isWord));
}
