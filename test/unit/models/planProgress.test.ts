import { buildPlan, getNextItems, getProgress } from '../../../models/plan';
import {
  buildDueRule,
  buildMove,
  buildOwnItem,
  buildStep,
  buildStepItem,
  listIds,
} from '../support/builders';

const STEPS = ['a', 'b', 'c', 'd'].map((id) => buildStep(id));

describe('getProgress', () => {
  function measureProgress(items, move = buildMove()) {
    return getProgress(buildPlan(STEPS, move, items), move);
  }

  it('is 25% with one of four done', () => {
    expect(measureProgress([buildStepItem('a', { done: true })])).toEqual({
      doneCount: 1,
      totalCount: 4,
      percent: 25,
    });
  });

  it('is empty until the checklist is started', () => {
    expect(measureProgress([], buildMove({ isChecklistStarted: false }))).toEqual({
      doneCount: 0,
      totalCount: 0,
      percent: 0,
    });
  });

  it('leaves dismissed steps out', () => {
    expect(measureProgress([buildStepItem('a', { isDismissed: true })]).totalCount).toBe(3);
  });

  it('rounds one own item of six to 17%', () => {
    expect(measureProgress([buildOwnItem('x', { done: true }), buildOwnItem('y')]).percent).toBe(17);
  });
});

describe('getNextItems', () => {
  const legalStep = buildStep('legal', { due: buildDueRule({ anchor: 'moveIn', amount: 2, unit: 'weeks' }) });

  function listNextIds({ steps = STEPS, move = buildMove(), items = [] }) {
    return listIds(getNextItems(buildPlan(steps, move, items), move, '2027-03-01'));
  }

  it('gives the first three open steps', () => {
    expect(listNextIds({ items: [buildStepItem('a', { done: true })] })).toEqual(['b', 'c', 'd']);
  });

  it.each([
    ['is overdue', '2027-01-01', ['legal', 'a', 'b']],
    ['is 14 days away', '2027-03-01', ['legal', 'a', 'b']],
    ['is 15 days away', '2027-03-02', ['a', 'b', 'legal']],
    ['is 91 days away', '2027-05-17', ['a', 'b', 'c']],
    ['has no date', null, ['a', 'b', 'c']],
  ])('ranks a legal deadline that %s', (_description, moveIn, expected) => {
    expect(listNextIds({ steps: [...STEPS, legalStep], move: buildMove({ moveIn }) })).toEqual(expected);
  });

  it('does not promote overdue advice', () => {
    const steps = [...STEPS, buildStep('advice', { due: buildDueRule({ legal: false }) })];
    expect(listNextIds({ steps, move: buildMove({ moveIn: '2027-01-01' }) })).toEqual(['a', 'b', 'c']);
  });

  it('leads with own items that are due soon, earliest first', () => {
    const items = [
      buildOwnItem('later', { dueDate: '2027-03-09' }),
      buildOwnItem('sooner', { dueDate: '2027-03-02' }),
    ];
    expect(listNextIds({ items })).toEqual(['sooner', 'later', 'a']);
  });

  it.each([
    ['2027-03-02', ['visa', 'a', 'b']],
    ['2027-03-01', ['a', 'b', 'c']],
  ])('leads with preparation only before the arrival on %s', (arrival, expected) => {
    const steps = [buildStep('visa', { phase: 'beforeYouGo' }), ...STEPS];
    expect(listNextIds({ steps, move: buildMove({ arrival }) })).toEqual(expected);
  });
});
