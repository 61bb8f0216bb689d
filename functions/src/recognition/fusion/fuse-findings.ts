import type { Recognition } from '@domain/scan/photo-scanner';
import type { Finding } from '../finder';
import { createDetections } from './create-detections';
import { discountPictures } from './discount-pictures';
import { identifyPackages } from './identify-packages';
import { identifyProduce } from './identify-produce';
import { createLabelLine } from './label-lines';
import { resolveOverlaps } from './resolve-overlaps';
import { selectUnnamedObjects } from './select-unnamed-objects';

/** Combines the findings of all finders into catalog foods. The function is pure. */
export function fuseFindings(findings: readonly Finding[]): Recognition {
  const lines = findings.filter((finding) => finding.kind === 'text').map(createLabelLine);
  const objects = findings.filter((finding) => finding.kind === 'object');
  const packages = identifyPackages(lines, objects);
  const produce = discountPictures(identifyProduce(objects), lines, objects);
  const detections = createDetections(resolveOverlaps(packages, produce));
  return { detections, unnamedObjects: selectUnnamedObjects(objects, produce, detections) };
}
