import compact from 'lodash/compact';
import partition from 'lodash/partition';
import type { Food } from '@domain/food/food';
import { listLineage } from '@domain/food/food-index';
import type { Box } from '@domain/scan/detection';
import { getBoundingBox, getContainment, getOverlap } from '../box-geometry';
import type { ObjectFinding } from '../finder';
import { DISTINCT_VARIETIES, FOOD_FAMILIES, NON_FOOD_WORDS } from './data/label-words';
import { findMentions, type Mention } from './find-mentions';
import type { FoodCandidate } from './food-candidate';
import type { LabelLine } from './label-lines';
import { isInSameColumn, isParallel } from './line-layout';
import { nameProduct } from './name-product';
import { findPackage } from './object-roles';
import { readPackSize } from './read-pack-size';

/** Where no package was located, lines this many line heights apart are taken to be on one package. */
const MAX_NAME_GAP = 1.5;
const MAX_DETAIL_GAP = 3.5;
/** A box with a lower objectness often spans several packages that stand side by side. */
const SINGLE_PACKAGE_OBJECTNESS = 0.5;

interface LocatedMention extends Mention {
  packageObject: ObjectFinding | undefined;
}

function isInsidePackage(textBox: Box, packageObject: ObjectFinding): boolean {
  return getContainment(textBox, packageObject.box) > 0.7;
}

function isOnSamePackage(first: LocatedMention, second: LocatedMention): boolean {
  if (getOverlap(first.box, second.box) > 0.5) return true;
  const firstLine = first.line.geometry;
  const secondLine = second.line.geometry;

  const packages = compact([first.packageObject, second.packageObject]);
  if (packages.length === 0) return isInSameColumn(firstLine, secondLine, MAX_NAME_GAP);
  const commonPackage = packages.find(
    (object) => isInsidePackage(first.box, object) && isInsidePackage(second.box, object),
  );
  if (commonPackage === undefined) return false;

  const isSinglePackage =
    commonPackage.objectness >= SINGLE_PACKAGE_OBJECTNESS &&
    packages.every((object) => object === commonPackage);
  return isSinglePackage
    ? isParallel(firstLine, secondLine)
    : isInSameColumn(firstLine, secondLine, Infinity);
}

function groupByPackage(mentions: readonly LocatedMention[]): LocatedMention[][] {
  let groups: LocatedMention[][] = [];
  for (const mention of mentions) {
    const [connected, separate] = partition(groups, (group) =>
      group.some((member) => isOnSamePackage(member, mention)),
    );
    groups = [...separate, [...connected.flat(), mention]];
  }
  return groups;
}

function listPackageLines(
  head: Mention,
  packageObject: ObjectFinding | undefined,
  lines: readonly LabelLine[],
): LabelLine[] {
  const headLine = head.line.geometry;
  if (packageObject === undefined)
    return lines.filter(({ geometry }) => isInSameColumn(headLine, geometry, MAX_DETAIL_GAP));
  const isSinglePackage = packageObject.objectness >= SINGLE_PACKAGE_OBJECTNESS;
  return lines.filter(
    ({ box, geometry }) =>
      isInsidePackage(box, packageObject) &&
      (isSinglePackage || isInSameColumn(headLine, geometry, Infinity)),
  );
}

/** Whether the variety is legible changes from photo to photo, and two scans of one carton should merge. */
function generalizeVariety(food: Food): Food {
  const family = listLineage(food).find((ancestor) => FOOD_FAMILIES.has(ancestor.name));
  if (family === undefined || DISTINCT_VARIETIES.has(food.name) || food.name.includes('-free')) return food;
  // The family must not suit a diet that the variety breaks.
  return family.diets.every((diet) => food.diets.includes(diet)) ? family : food;
}

/** Returns one candidate for each package whose text names a food. */
export function identifyPackages(
  lines: readonly LabelLine[],
  objects: readonly ObjectFinding[],
): FoodCandidate[] {
  const mentions = findMentions(lines).map((mention) => ({
    ...mention,
    packageObject: findPackage(mention.box, objects),
  }));
  return groupByPackage(mentions).flatMap((group) => {
    const product = nameProduct(group);
    if (product === null) return [];
    const packageObject = findPackage(product.head.box, objects);
    const packageLines = listPackageLines(product.head, packageObject, lines);
    if (packageLines.some((line) => line.words.some((word) => NON_FOOD_WORDS.has(word)))) return [];
    return {
      food: generalizeVariety(product.food),
      box: packageObject?.box ?? getBoundingBox([...group, ...packageLines].map(({ box }) => box)),
      objectness: packageObject?.objectness ?? 0,
      confidence: product.confidence,
      alternatives: [product.food.name, ...group.map(({ term }) => term.food.name)],
      isFromLabel: true,
      packSize: readPackSize(packageLines, product.food),
    };
  });
}
