import { createLabel, createLine, createObject, createPixelBox } from './__fixtures__/finding-builders';
import { fuseFindings } from './fuse-findings';

function listKeptNames(findings) {
  return fuseFindings(findings)
    .detections.filter(({ kept }) => kept)
    .map(({ name }) => name)
    .sort();
}

describe('a label names one product', () => {
  it.each([
    ['a name on two lines', 'SOUR / CREAM', 'sour cream'],
    ['a name on three lines', 'Apple / Cider / Vinegar', 'apple cider vinegar'],
    ['a fruit before juice', 'ORANGE / JUICE', 'orange juice'],
    ['a fruit after juice', '100% JUICE / APPLE', 'apple juice'],
    ['a flavor after the product', 'YOGURT / Strawberry', 'strawberry yogurt'],
    ['a meat flavor of a sauce', 'Italian Sausage / & Garlic / Pasta Sauce', 'pasta sauce'],
    ['a brand with only a flavor', "Lay's / Sour Cream & Onion", 'potato chip'],
    ['a brand alone', 'Vlasic', 'pickle'],
    ['an egg grade', 'GRADE A JUMBO', 'egg'],
    ['a milk fat level', 'Double Toned', 'milk'],
    ['package wording beside another product', 'Full Cream / Yogurt', 'yogurt'],
    ['a wrong letter in a long brand', 'TOBLERQNE', 'chocolate'],
    ['an omitted ampersand', 'HALFHALF', 'half-and-half'],
    ['a conjunction between two foods', 'RICE & PASTA', 'pasta'],
    ['a variety of cereal', 'Cheerios', 'cereal'],
    ['a variety that keeps its name', 'Granola', 'granola'],
    ['a brand with another of its products', 'Tillamook / Ice Cream', 'ice cream'],
    ['a drink brand with a fruit', 'Tropicana / Grapefruit', 'grapefruit juice'],
    ['the milk that a dairy food is made from', 'Ricotta / Whole Milk', 'ricotta'],
    ['a kind beside its parent', 'Sharp Cheddar / Shredded / Cheese', 'cheddar'],
    ['two foods of one level', 'Chicken / Apple / Sausage', 'chicken sausage'],
    ['the liquid that it is packed in', 'Sardines / in olive oil', 'sardine'],
    ['a claim before the name', 'Reduced Sodium Soy Sauce', 'soy sauce'],
    ['run-together words', 'CREAMYPEANUTBUTTER', 'peanut butter'],
    ['a name joined to an unknown word', 'ZORBOKETCHUP', 'ketchup'],
    ['a wrong letter', 'MAYONNAISF', 'mayonnaise'],
    ['a wrong letter in the first of two words', 'PEANUF BUTTER', 'peanut butter'],
    ['a zero for an O', 'Y0GURT', 'yogurt'],
    ['a hidden first letter', 'ETCHUP', 'ketchup'],
    ['another language', 'Mantequilla', 'butter'],
    ['an interchangeable variety', 'Dijon Mustard', 'mustard'],
    ['a variety that is named for a diet', 'Gluten Free / Bread', 'gluten-free bread'],
  ])('with %s', (_, text, expectedName) => {
    expect(listKeptNames(createLabel(text))).toEqual([expectedName]);
  });
});

describe('a label names no product', () => {
  it.each([
    ['an ingredient list', 'INGREDIENTS: / tomatoes / sugar / vinegar'],
    ['a list without its heading', 'flour, butter, eggs, / yeast'],
    ['a nutrition panel', 'Nutrition Facts / Sugar / Salt'],
    ['an allergen statement', 'Contains milk'],
    ['a negated food', 'NO ADDED SUGAR'],
    ['a free-from claim', 'SUGAR / FREE'],
    ['an ingredient claim', 'made with real butter'],
    ['a flavor alone', 'Lemon'],
    ['a drawer', 'FRUITS & VEGETABLES'],
    ['an inedible product', 'Milk & Honey / Hand Soap'],
    ['a word that resembles a food', 'BETTER'],
    ['a word that resembles a short brand', 'VLASIK'],
    ['a misread packaging word', 'SMOOTHE'],
    ['a word that contains a food', 'PRICE'],
    ['names of object properties', 'constructor / __proto__'],
  ])('with %s', (_, text) => {
    expect(listKeptNames(createLabel(text))).toEqual([]);
  });

  it('with a short name in barely legible text', () => {
    expect(listKeptNames([createLine('tuna', { score: 0.56 })])).toEqual([]);
  });
});

describe('grouping text into packages', () => {
  it('separates labels that stand side by side', () => {
    const findings = [createLine('CREAM'), createLine('CHEESE', { centerX: 500 })];
    expect(listKeptNames(findings)).toEqual(['cheese', 'cream']);
  });

  it('joins distant lines inside one located package', () => {
    const carton = createObject(createPixelBox(100, 100, 200, 500), { packagedGoods: 0.8 });
    const findings = [carton, createLine('BROTH'), createLine('Chicken', { centerY: 500 })];
    expect(listKeptNames(findings)).toEqual(['chicken stock']);
  });

  it('separates adjacent lines on two stacked packages', () => {
    const upperTub = createObject(createPixelBox(100, 100, 200, 120), { container: 0.8 });
    const lowerTub = createObject(createPixelBox(100, 220, 200, 120), { container: 0.8 });
    expect(listKeptNames([upperTub, lowerTub, ...createLabel('HUMMUS / YOGURT')])).toEqual([
      'hummus',
      'yogurt',
    ]);
  });

  it('separates labels side by side inside one loose box', () => {
    const looseBox = createObject(
      createPixelBox(100, 100, 450, 300),
      { container: 0.9 },
      { objectness: 0.3 },
    );
    const findings = [looseBox, createLine('TUNA'), createLine('KETCHUP', { centerX: 450 })];
    expect(listKeptNames(findings)).toEqual(['ketchup', 'tuna']);
  });

  it('does not treat a shelf as a package', () => {
    const shelf = createObject(createPixelBox(50, 100, 700, 200), { furniture: 0.9 });
    const findings = [shelf, createLine('MILK'), createLine('KETCHUP', { centerX: 600 })];
    expect(listKeptNames(findings)).toEqual(['ketchup', 'milk']);
  });

  it('reads the lines of an upside-down label from the bottom up', () => {
    const findings = createLabel('CHOCOLATE / MILK').map((line) => ({
      ...line,
      geometry: { ...line.geometry, angle: Math.PI },
    }));
    expect(listKeptNames(findings)).toEqual(['milk chocolate']);
  });

  it('ignores a more processed food in much smaller print', () => {
    const findings = [
      createLine('BUTTER', { height: 60 }),
      createLine('cookies', { centerY: 260, height: 12 }),
    ];
    expect(listKeptNames(findings)).toEqual(['butter']);
  });
});
