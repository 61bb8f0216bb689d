import { findDurations } from './find-durations';

describe('findDurations', () => {
  it.each([
    ['Simmer for 10 minutes.', '10 minutes', 600],
    ['Microwave for 90 seconds', '90 seconds', 90],
    ['Roast for 1 hour 15 min.', '1 hour 15 min', 4500],
    ['Braise for 2 hours and 30 minutes', '2 hours and 30 minutes', 9000],
    ['Bake 1h30.', '1h30', 5400],
    ['Chill for half an hour.', 'half an hour', 1800],
    ['Rest for a quarter of an hour', 'a quarter of an hour', 900],
    ['Prove for an hour and a half.', 'an hour and a half', 5400],
    ['Stew for 1½ hrs', '1½ hrs', 5400],
    ['Stew for 1,5 hours', '1,5 hours', 5400],
    ['Boil for twenty-five minutes', 'twenty-five minutes', 1500],
    ['Fry for 2 more minutes', '2 more minutes', 120],
    ['Stir for a minute', 'a minute', 60],
    ['Give it a 10-minute rest', '10-minute', 600],
    ['Brown the meat (~5mins).', '5mins', 300],
  ])('finds the duration in %j', (step, label, seconds) => {
    expect(findDurations(step)).toEqual([{ label, seconds }]);
  });

  it.each([
    ['8 to 10 minutes', 480],
    ['8–10 mins', 480],
    ['two or three minutes', 120],
    ['45 minutes to 1 hour', 2700],
    ['between 20 and 25 minutes', 1200],
  ])('uses the lower bound of %j', (label, seconds) => {
    expect(findDurations(`Cook for ${label}.`)).toEqual([{ label, seconds }]);
  });

  it('returns several durations in the order of the step', () => {
    const durations = findDurations('Boil for 5 minutes, then simmer for 1 hour.');
    expect(durations.map(({ seconds }) => seconds)).toEqual([300, 3600]);
  });

  it.each([
    'Heat the oven to 180C or 350°F.',
    'Line a 20 cm tin and cut 5 mm slices.',
    'Add 2 minced cloves, 200 ml milk and 2 hot chilies.',
    'Add a second layer.',
    'Stir for a few minutes.',
    'Roll the pasta to 1 m long.',
    'Wait 1/0 minutes.',
  ])('finds nothing in %j', (step) => {
    expect(findDurations(step)).toEqual([]);
  });
});
