import * as fc from 'fast-check';

import {
  filterByAudience,
  getGuideVersion,
  groupSourcesByPublisher,
  isReviewOverdue,
  rankForMovers,
  rankGuides,
} from '../../../models/articles';
import { MOVERS } from '../../../models/content';
import { buildDueRule, buildGuide, buildSource, buildStep, listIds } from '../support/builders';
import { assertProperty } from '../support/properties';

describe('ranking', () => {
  const guides = [
    buildGuide('start-working', { movers: ['working'], startHereFor: 'working' }),
    buildGuide('payslips', { movers: ['working'] }),
    buildGuide('phone', { movers: MOVERS }),
    buildGuide('university', { movers: ['studying'] }),
    buildGuide('start-studying', { movers: ['studying'], startHereFor: 'studying' }),
  ];
  const pack = {
    guides,
    journeySteps: [buildStep('sim', { guide: 'phone' }), buildStep('other', { guide: 'unpublished' })],
  };

  it('puts the articles that are most specific to the mover first', () => {
    expect(listIds(rankForMovers(guides, ['studying']))).toEqual([
      'start-studying',
      'university',
      'phone',
      'payslips',
      'start-working',
    ]);
  });

  it('puts the most general article first when no mover is chosen', () => {
    expect(rankForMovers(guides, [])[0].id).toBe('phone');
  });

  it("puts the plan's guides right after the start-here guide", () => {
    expect(listIds(rankGuides(pack, ['studying'])).slice(0, 3)).toEqual([
      'start-studying',
      'phone',
      'university',
    ]);
  });

  it('never hides or repeats a guide', () => {
    assertProperty(
      fc.property(fc.subarray([...MOVERS]), (movers) => {
        expect(listIds(rankGuides(pack, movers)).sort()).toEqual(listIds(guides).sort());
      }),
    );
  });
});

it.each([
  ['student', ['student', 'all']],
  ['refugee', ['all']],
  ['all', ['student', 'worker', 'all']],
])('the benefit filter %s shows the audiences %j', (audience, expected) => {
  const benefits = ['student', 'worker', 'all'].map((id) => ({ id, audience: [id] }));
  expect(listIds(filterByAudience(benefits, audience))).toEqual(expected);
});

it.each([
  ['2028-01-08', false],
  ['2028-01-09', true],
])('on %s a review of 2027-01-08 is overdue: %s', (today, expected) => {
  expect(isReviewOverdue('2027-01-08', today)).toBe(expected);
});

describe('getGuideVersion', () => {
  const guide = buildGuide('guide', { body: 'Allowed 👍' });

  it.each([{ title: 'New' }, { summary: 'New' }, { appliesTo: 'New' }, { body: 'Allowed 👎' }])(
    'changes with %j',
    (changes) => {
      expect(getGuideVersion({ ...guide, ...changes })).not.toBe(getGuideVersion(guide));
    },
  );

  it('ignores fields that are not translated', () => {
    expect(getGuideVersion({ ...guide, lastReviewedAt: '2027-06-01' })).toBe(getGuideVersion(guide));
  });
});

describe('groupSourcesByPublisher', () => {
  const emptyPack = { guides: [], benefits: [], scamArticles: [], journeySteps: [] };
  const city = buildSource({ publisher: 'City', url: 'https://example.org/city' });
  const act = buildSource();
  const form = buildSource({ url: 'https://example.org/form' });

  it('lists each URL once, under the largest publisher first', () => {
    const pack = {
      ...emptyPack,
      guides: [{ sources: [city, form] }],
      benefits: [{ sources: [city] }],
      journeySteps: [{ due: buildDueRule({ source: act }) }],
    };
    expect(groupSourcesByPublisher(pack)).toEqual([
      { publisher: 'Ministry', sources: [form, act] },
      { publisher: 'City', sources: [city] },
    ]);
  });

  it('leaves out the sources of global scam articles', () => {
    expect(
      groupSourcesByPublisher({ ...emptyPack, scamArticles: [{ countryCode: null, sources: [act] }] }),
    ).toEqual([]);
  });
});
