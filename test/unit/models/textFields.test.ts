import { threadFormSchema, tipFormSchema } from '../../../models/community';
import { newProfileFormSchema } from '../../../models/member';
import { mentorRequestFormSchema } from '../../../models/mentors';
import { translationFormSchema } from '../../../models/translation';

describe.each([
  ["a tip's body", 2000, tipFormSchema.shape.body],
  ["a thread's title", 120, threadFormSchema.shape.title],
  ["a thread's body", 5000, threadFormSchema.shape.body],
  ['a mentor request', 500, mentorRequestFormSchema.shape.message],
  ['a text to translate', 1000, translationFormSchema.shape.sourceText],
])('%s, limited to %i characters', (_field, maximum, schema) => {
  it('accepts the limit, not counting surrounding white space', () => {
    expect(schema.parse(` ${'a'.repeat(maximum)}\n`)).toHaveLength(maximum);
  });

  it('reports the limit for one character more', () => {
    expect(schema.safeParse('a'.repeat(maximum + 1)).error.issues).toMatchObject([
      { code: 'too_big', maximum },
    ]);
  });

  it('counts an emoji once, as the security rules do', () => {
    expect(schema.safeParse(`${'a'.repeat(maximum - 1)}😀`).success).toBe(true);
  });

  it('refuses white space alone', () => {
    expect(schema.safeParse(' \n').success).toBe(false);
  });
});

it.each(["N'Diaye", '李', 'مریم\u200Cسادات'])('keeps the name %s as typed', (name) => {
  expect(newProfileFormSchema.shape.displayName.parse(name)).toBe(name);
});
