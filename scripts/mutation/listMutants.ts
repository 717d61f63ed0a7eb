export interface Mutant {
  /** The `line:column` range of the condition, and its replacement: `24:14-24:31=true`. */
  id: string;
  condition: string;
  replacement: boolean;
  /** The index of the condition's first character in the original rules. */
  offset: number;
  rules: string;
}

interface Range {
  start: number;
  end: number;
}

interface Removal extends Range {
  replacement: boolean;
}

/** In order of precedence, lowest first, each with the operand value that has no effect. */
const OPERATORS = [
  { symbol: '||', identity: false },
  { symbol: '&&', identity: true },
];

/** Blanks comments and the text of strings without moving any other character. */
export function maskLiterals(rules: string): string {
  return rules.replace(/\/\/.*|'(?:\\.|[^'\\])*'|"(?:\\.|[^"\\])*"/g, (text) =>
    (text.startsWith('//') ? ' ' : '#').repeat(text.length),
  );
}

function trimRange(code: string, { start, end }: Range): Range {
  const text = code.slice(start, end);
  return { start: end - text.trimStart().length, end: start + text.trimEnd().length };
}

/** Returns the contents of the outermost parentheses and square brackets in `range`. */
function listGroups(code: string, range: Range): Range[] {
  const groups: Range[] = [];
  const openIndexes: number[] = [];
  for (let index = range.start; index < range.end; index++) {
    if ('(['.includes(code.charAt(index))) openIndexes.push(index);
    if (!')]'.includes(code.charAt(index))) continue;
    const openIndex = openIndexes.pop() ?? range.start;
    if (openIndexes.length === 0) groups.push({ start: openIndex + 1, end: index });
  }
  return groups;
}

function splitOperands(code: string, range: Range, symbol: string): Range[] {
  const groups = listGroups(code, range);
  const operands: Range[] = [];
  let start = range.start;
  for (let index = start; index < range.end; index++) {
    if (!code.startsWith(symbol, index)) continue;
    if (groups.some((group) => group.start <= index && index < group.end)) continue;
    operands.push({ start, end: index });
    start = index + symbol.length;
  }
  return [...operands, { start, end: range.end }].map((operand) => trimRange(code, operand));
}

function listOperandRemovals(code: string, range: Range): Removal[] {
  for (const { symbol, identity } of OPERATORS) {
    const operands = splitOperands(code, range, symbol);
    if (operands.length === 1) continue;
    return operands.flatMap((operand) => [
      { ...operand, replacement: identity },
      ...listOperandRemovals(code, operand),
    ]);
  }
  return listGroups(code, range).flatMap((group) => listOperandRemovals(code, group));
}

function listRemovals(code: string): Removal[] {
  const statements = [...code.matchAll(/(\bif|\breturn|\blet \w+ =)([^;]+);/g)];
  return statements.flatMap(({ index, 1: keyword = '', 2: expression = '' }) => {
    const start = index + keyword.length;
    const range = trimRange(code, { start, end: start + expression.length });
    const replacements = keyword === 'if' ? [true, false] : [];
    return [
      ...replacements.map((replacement) => ({ ...range, replacement })),
      ...listOperandRemovals(code, range),
    ];
  });
}

function formatPosition(rules: string, offset: number): string {
  const precedingText = rules.slice(0, offset);
  return `${precedingText.split('\n').length}:${offset - precedingText.lastIndexOf('\n')}`;
}

/**
 * Returns one copy of `rules` without each operand of `&&` and `||`, and two for each `allow`:
 * without its condition, and without the permission.
 */
export function listMutants(rules: string): Mutant[] {
  return listRemovals(maskLiterals(rules)).map(({ start, end, replacement }) => ({
    id: `${formatPosition(rules, start)}-${formatPosition(rules, end)}=${replacement}`,
    condition: rules.slice(start, end).replace(/\s+/g, ' '),
    replacement,
    offset: start,
    rules: `${rules.slice(0, start)}${replacement}${rules.slice(end)}`,
  }));
}
