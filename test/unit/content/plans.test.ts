import { MOVERS } from '../../../models/content';
import { buildPlan, getNextItems, listPlanSteps } from '../../../models/plan';
import { buildMove, listIds } from '../support/builders';
import { COUNTRY_CODES, getPack } from '../support/publishedContent';

describe.each(COUNTRY_CODES)('the journey of %s', (countryCode) => {
  const { journeySteps } = getPack(countryCode);

  it.each(MOVERS)('has 8 or more steps for %s', (mover) => {
    expect(listPlanSteps(journeySteps, [mover]).length).toBeGreaterThanOrEqual(8);
  });

  it('has a starter checklist when no mover is chosen', () => {
    expect(listPlanSteps(journeySteps, [])).not.toHaveLength(0);
  });

  it('has a different set of steps for each mover', () => {
    const plans = MOVERS.map((mover) => listIds(listPlanSteps(journeySteps, [mover])).sort().join());
    expect(new Set(plans).size).toBe(MOVERS.length);
  });

  it('has no cycle and no unknown prerequisite', () => {
    const sortedSteps = listPlanSteps(journeySteps, [...MOVERS]);
    const blockedSteps = sortedSteps.filter((step, index) => step.waitsFor.some((id) => !listIds(sortedSteps.slice(0, index)).includes(id)));
    expect(listIds(blockedSteps)).toEqual([]);
  });

  it('cites a source for each legal deadline', () => {
    expect(listIds(journeySteps.filter(({ due }) => due?.legal && !due.source))).toEqual([]);
  });
});

describe('moving into a Berlin flat on 1 March', () => {
  const { journeySteps } = getPack('DE');
  const move = buildMove({ movers: ['studying'], moveIn: '2027-03-01' });
  const studentPlan = buildPlan(journeySteps, move, []);

  it('gives a student a legal deadline to register by 15 March', () => {
    expect(studentPlan.stepItems.find(({ id }) => id === 'DE-register-address')).toMatchObject({ dueDate: '2027-03-15', step: { due: { legal: true } } });
  });

  it('puts registration ahead of the tax ID', () => {
    const expectedOrder = ['DE-register-address', 'DE-tax-id'];
    expect(listIds(studentPlan.stepItems).filter((id) => expectedOrder.includes(id))).toEqual(expectedOrder);
  });

  it("makes registration the student's next step on that day", () => {
    expect(getNextItems(studentPlan, move, '2027-03-01')[0].id).toBe('DE-register-address');
  });

  it('gives a traveller no registration step', () => {
    const travellerPlan = buildPlan(journeySteps, { ...move, movers: ['travelling'] }, []);
    expect(listIds(travellerPlan.stepItems)).not.toContain('DE-register-address');
  });
});
