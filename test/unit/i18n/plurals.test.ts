import { createInstance } from 'i18next';

import { readTexts } from './support/locales';

describe('the days left until a deadline', () => {
  it.each([
    ['uk', 1, 'Залишився 1 день'],
    ['uk', 2, 'Залишилося 2 дні'],
    ['uk', 5, 'Залишилося 5 днів'],
    ['uk', 21, 'Залишився 21 день'],
    ['ar', 1, 'بقي يوم واحد'],
    ['ar', 2, 'بقي يومان'],
    ['ar', 3, 'بقيت 3 أيام'],
    ['ar', 11, 'بقي 11 يومًا'],
    ['ar', 100, 'بقي 100 يوم'],
  ] as const)('take the %s plural form for %i', async (language, count, expected) => {
    const translate = await createInstance().init({
      lng: language,
      resources: { [language]: { translation: readTexts(language) } },
    });

    expect(translate('journey.daysLeft', { count })).toBe(expected);
  });
});
