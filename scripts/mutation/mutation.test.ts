import { listAffectedCollections } from './listAffectedCollections';
import { listMutants } from './listMutants';

function mutateSource(source: string): string[] {
  return listMutants(source).map(({ rules }) => rules);
}

describe('listMutants', () => {
  it('replaces each operand, at every depth, with the identity of its operator', () => {
    expect(mutateSource('return a && (b || f(c, [d]));')).toEqual([
      'return true && (b || f(c, [d]));',
      'return a && true;',
      'return a && (false || f(c, [d]));',
      'return a && (b || false);',
    ]);
  });

  it('gives && precedence over ||', () => {
    expect(listMutants('return a || b && c;').map(({ condition }) => condition)).toEqual([
      'a',
      'b && c',
      'b',
      'c',
    ]);
  });

  it('makes each allow unconditional, and impossible', () => {
    expect(mutateSource('allow get: if a;')).toEqual([
      'allow get: if true;',
      'allow get: if false;',
    ]);
  });

  it('ignores operators in comments and strings', () => {
    expect(mutateSource("// if a && b;\nreturn c.matches('(d||e;');")).toEqual([]);
  });
});

describe('listAffectedCollections', () => {
  const rules = `
    function isInner() { return inner.get('key', {}); }
    function isOuter() { return isInner(); }
    match /direct/{id} { allow get: if isInner(); }
    match /indirect/{id} { allow get: if isOuter(); }
    match /unrelated/{id} { allow get: if local; }`;

  it('follows calls to the function at the offset', () => {
    expect(listAffectedCollections(rules, rules.indexOf('inner'))).toEqual(['direct', 'indirect']);
  });

  it('returns the collection whose match contains the offset', () => {
    expect(listAffectedCollections(rules, rules.indexOf('local'))).toEqual(['unrelated']);
  });
});
