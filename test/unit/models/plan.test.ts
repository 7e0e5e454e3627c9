import * as fc from 'fast-check';

import { MOVERS } from '../../../models/content';
import { getAnsweredFields } from '../../../models/journey';
import { buildPlan, findStepItem, getDueDate, listPlanSteps } from '../../../models/plan';
import {
  buildDueRule,
  buildMove,
  buildOwnItem,
  buildStep,
  buildStepItem,
  listIds,
} from '../support/builders';
import { assertProperty } from '../support/properties';

const STEPS = [
  buildStep('home', { movers: MOVERS }),
  buildStep('enrol', { waitsFor: ['home', 'contract'] }),
  buildStep('contract', { movers: ['working'] }),
];

describe('listPlanSteps', () => {
  it.each([
    [['studying'], ['home', 'enrol']],
    [
      ['studying', 'working'],
      ['home', 'contract', 'enrol'],
    ],
    [[], ['home']],
  ])('gives the movers %j the steps %j', (movers, expected) => {
    expect(listIds(listPlanSteps(STEPS, movers))).toEqual(expected);
  });

  it('sorts by phase, then by template order', () => {
    const steps = [
      buildStep('third', { phase: 'settlingIn' }),
      buildStep('second', { order: 2 }),
      buildStep('first', { order: 1 }),
    ];
    expect(listIds(listPlanSteps(steps, ['studying']))).toEqual(['first', 'second', 'third']);
  });

  it('drops no step of a cycle', () => {
    const steps = [buildStep('a', { waitsFor: ['b'] }), buildStep('b', { waitsFor: ['a'] })];
    expect(listIds(listPlanSteps(steps, ['studying'])).sort()).toEqual(['a', 'b']);
  });

  it('puts every step after its prerequisites', () => {
    const templatesArbitrary = fc.array(fc.record({ order: fc.nat(9), prerequisites: fc.array(fc.nat(9)) }));
    assertProperty(
      fc.property(templatesArbitrary, (templates) => {
        const steps = templates.map(({ order, prerequisites }, index) =>
          buildStep(String(index), {
            order,
            waitsFor: prerequisites.filter((other) => other < index).map(String),
          }),
        );
        const sortedIds = listIds(listPlanSteps(steps, ['studying']));
        expect(sortedIds).toHaveLength(steps.length);
        for (const { id, waitsFor } of steps) {
          expect(sortedIds.slice(0, sortedIds.indexOf(id))).toEqual(expect.arrayContaining(waitsFor));
        }
      }),
    );
  });
});

describe('getDueDate', () => {
  const step = buildStep('register', { due: buildDueRule({ anchor: 'moveIn', amount: 2, unit: 'weeks' }) });

  it("counts from the rule's own anchor", () => {
    expect(getDueDate(step, buildMove({ arrival: '2027-02-01', moveIn: '2027-03-01' }))).toBe('2027-03-15');
  });

  it('gives no date when only another anchor is known', () => {
    expect(getDueDate(step, buildMove({ arrival: '2027-02-01' }))).toBeNull();
  });
});

describe('buildPlan', () => {
  it('makes a step wait only for prerequisites in the same plan', () => {
    const plan = buildPlan(STEPS, buildMove(), []);
    expect(listIds(findStepItem(plan, STEPS[1]).waitingFor)).toEqual(['home']);
  });

  it.each([{ done: true }, { isDismissed: true }])('ends the wait once the prerequisite has %j', (state) => {
    const plan = buildPlan(STEPS, buildMove(), [buildStepItem('home', state)]);
    expect(findStepItem(plan, STEPS[1]).waitingFor).toEqual([]);
  });

  it('keeps a dismissed step out when the kind of move changes', () => {
    const plan = buildPlan(STEPS, buildMove({ movers: ['working'] }), [
      buildStepItem('home', { isDismissed: true }),
    ]);
    expect(plan).toMatchObject({ stepItems: [{ id: 'contract' }], dismissedItems: [{ id: 'home' }] });
  });

  it('keeps ticks and own items when the kind of move changes', () => {
    const items = [buildStepItem('enrol', { done: true }), buildOwnItem('bicycle')];
    const plan = buildPlan(STEPS, buildMove({ movers: ['working'] }), items);
    expect(listIds(plan.stepItems.filter((item) => item.isDone))).toEqual(['enrol']);
    expect(listIds(plan.ownItems)).toEqual(['bicycle']);
  });

  it('lists own items oldest first', () => {
    const items = [buildOwnItem('newer', { createdAt: 2 }), buildOwnItem('older', { createdAt: 1 })];
    expect(listIds(buildPlan([], buildMove(), items).ownItems)).toEqual(['older', 'newer']);
  });

  it.each([
    [{ done: true }, ['removed']],
    [{ done: false }, []],
    [{ done: true, isDismissed: true }, []],
  ])('turns %j on a removed template into the own items %j', (state, expected) => {
    expect(listIds(buildPlan(STEPS, buildMove(), [buildStepItem('removed', state)]).ownItems)).toEqual(
      expected,
    );
  });
});

it('shows a linked step from outside the plan as open', () => {
  expect(findStepItem(buildPlan(STEPS, buildMove(), []), STEPS[2])).toMatchObject({
    id: 'contract',
    isDone: false,
  });
});

it("carries only a guest's answered fields into the account", () => {
  const move = buildMove({ movers: [], arrival: '2027-03-01', isChecklistStarted: false });
  expect(getAnsweredFields(move)).toEqual({ arrival: '2027-03-01' });
});
