import { foldText } from './fold-text';

describe('foldText', () => {
  it.each([
    ['Crème Fraîche', 'creme fraiche'],
    ['jalapen\u0303o', 'jalapeno'],
    ['Phở', 'pho'],
    ['Smørrebrød', 'smorrebrod'],
    ['Lamb’s lettuce', 'lambs lettuce'],
    [' sour\u00a0 cream\n', 'sour cream'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it.each(['йогурт', '김치', 'ごぼう', 'पनीर', 'زعتر', '🍋'])('keeps %s', (text) => {
    expect(foldText(text)).toBe(text);
  });
});
