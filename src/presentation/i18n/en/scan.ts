import type { ConfidenceLevel } from '@domain/scan/detection';
import { LIMITS } from '@domain/validation/limits';
import { errors } from './errors';
import { formatCount } from './format-count';

const UNUSABLE_PHOTO = {
  title: "Couldn't use that photo",
  message: 'Take another, or pick a different one.',
};

export const snap = {
  advice: 'One shelf at a time, labels facing out',
  shutter: 'Take photo',
  library: 'Choose from library',
  torchOn: 'Turn the light on',
  torchOff: 'Turn the light off',
  analyzing: 'Looking for ingredients…',
  privacy: 'Your photo is never stored.',
  addManually: 'Add manually',
  retake: 'Retake',
  openSettings: 'Open settings',
  browserSettings: "Allow the camera in this site's settings, next to the address bar, then reload.",
  notices: {
    ...errors.requests,
    'invalid-request': UNUSABLE_PHOTO,
    'photo-unusable': UNUSABLE_PHOTO,
    limit: {
      title: 'Daily scan limit reached',
      message: `You get ${LIMITS.scansPerDay} scans a day, and more tomorrow. Typing and pasting have no daily limit.`,
    },
    offline: {
      title: 'Needs a connection',
      message: 'Photos are read online. You can still add things by hand.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Rummage needs permission to use the camera. You can also pick a photo from your library.',
    },
    'no-camera': { title: "Couldn't start the camera", message: 'Pick a photo from your library instead.' },
  },
  describeScansLeft: (count: number): string => `${formatCount(count, 'scan')} left today`,
};

export const review = {
  found: 'Found',
  checkAll: 'Check all',
  uncheckAll: 'Uncheck all',
  orIsIt: 'Or is it',
  somethingElse: 'Something else',
  namedByUser: 'Your pick',
  confidence: { sure: 'Sure', likely: 'Likely', unsure: 'Not sure' } satisfies Record<
    ConfidenceLevel,
    string
  >,
  unnamed: "What's this?",
  namePlaceholder: 'Type its name',
  notFood: 'Skip this one',
  usuallyHere: 'Usually here',
  quickAdd: 'Add something we missed',
  addPhoto: 'Add another photo',
  photo: 'Your photo',
  enlargePhoto: 'Enlarge photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  photoHint: 'Tap anything we missed in the photo to add it.',
  photoGone: "Photos aren't kept, but your list was.",
  locationTitle: 'Where is this food?',
  edit: 'Edit',
  remove: 'Remove',
  offline: 'You can finish this review offline, but not add a photo.',
  noDraftTitle: 'Nothing to review yet',
  emptyTitle: 'No ingredients found',
  emptyMessage: 'Try one shelf at a time, in good light, with labels facing out.',
  discarded: 'Scan discarded',
  discardMessage: 'Nothing from this photo has been added to your kitchen yet.',
  recount: 'These are the same ones',
  upToDate: 'Your kitchen was already up to date',
  describeRecount: (count: number): string =>
    `${count === 1 ? '1 food is' : `${count} foods are`} already in your kitchen. Check this so nothing is counted twice.`,
  describeUnsureSection: (count: number): string => (count === 1 ? 'Is this right?' : 'Are these right?'),
  describeRemove: (name: string): string => `Remove ${name}`,
  describeKeep: (name: string): string => `Keep ${name}`,
  describeBox: (name: string): string => `Find ${name} in the list`,
  describeUnsure: (name: string): string => `${name}?`,
  describeRename: (name: string): string => `It is ${name}`,
  describeUnnamed: (position: number): string => `Name unknown item ${position}`,
  describePhoto: (position: number): string => `Photo ${position}`,
  describeLocation: (location: string): string => `Location: ${location}`,
  describeRemoved: (name: string): string => `${name} removed`,
};
