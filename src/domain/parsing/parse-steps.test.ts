import { LIMITS } from '@domain/validation/limits';
import { parseSteps } from './parse-steps';

describe('parseSteps', () => {
  it.each([
    ['numbered lines', '1. Chop the onion.\n2) Fry it.'],
    ['numbers without punctuation', '1 Chop the onion.\n2 Fry it.'],
    ['numbers on their own lines', '1\nChop the onion.\n2\nFry it.'],
    ['numbers within one line', '1. Chop the onion. 2. Fry it.'],
    ['bullets', '• Chop the onion.\n- Fry it.'],
    ['step labels', 'Step 1: Chop the onion.\nStep 2 - Fry it.'],
    ['step labels on their own lines', 'STEP 1\n\nChop the onion.\n\n**Step 2**\nFry it.'],
    ['paragraphs', 'Chop the onion.\r\n\r\nFry it.'],
    ['plain lines', 'Chop the onion.\rFry it.'],
    ['lines under a heading', '\ufeffMethod:\n---\nChop the onion.\nFry it.'],
  ])('splits %s', (_format, text) => {
    expect(parseSteps(text).value).toEqual(['Chop the onion.', 'Fry it.']);
  });

  it('joins the lines of a numbered step', () => {
    expect(parseSteps('1. Chop the onion.\n   Keep the skin.\n2. Fry it.').value).toEqual([
      'Chop the onion. Keep the skin.',
      'Fry it.',
    ]);
  });

  it('joins hard-wrapped lines', () => {
    expect(
      parseSteps('Melt the butter in a wide, heavy\npan over a low heat.\nAdd the leeks.').value,
    ).toEqual(['Melt the butter in a wide, heavy pan over a low heat.', 'Add the leeks.']);
  });

  it('keeps unpunctuated lower-case lines separate', () => {
    expect(parseSteps('boil the pasta in plenty of salted water\ndrain it').value).toHaveLength(2);
  });

  it.each(['1.5 l of stock goes in next.', '2 - 3 minutes is enough.', '10 minutes before serving, stir.'])(
    'keeps the leading quantity of %j',
    (text) => {
      expect(parseSteps(text).value).toEqual([text]);
    },
  );

  it('prefixes a subheading to the next step', () => {
    expect(parseSteps('For the sauce:\n1. Melt the butter.').value).toEqual([
      'For the sauce: Melt the butter.',
    ]);
  });

  it('splits a paragraph above the step length limit into sentences', () => {
    const sentence = `Stir${' and stir'.repeat(60)}.`;
    expect(parseSteps(`${sentence} ${sentence}`).value).toEqual([sentence, sentence]);
  });

  it('returns no steps for blank text', () => {
    expect(parseSteps(' \n').value).toEqual([]);
  });

  it('rejects text above the length limit', () => {
    expect(parseSteps('a'.repeat(LIMITS.pastedTextLength + 1)).failure).toBe('text-too-long');
  });
});
