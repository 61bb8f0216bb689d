import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { adminFirestore } from '../support/admin';
import { callFunction } from '../support/call-function';

export const HOUR_MS = 3_600_000;
export const SAMPLE_PHOTO = readFileSync(path.resolve(__dirname, '../../dev/assets/sample-photo.jpg'));
export const SAMPLE_FOODS = ['butter', 'milk', 'yogurt'];

/** A plain gray JPEG. The default size is recognized quickly. */
export function createBlankJpeg(width = 16, height = 16) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

export function scanJpeg(user, jpeg, fields = {}) {
  return callFunction('scanPhoto', { image: jpeg.toString('base64'), location: 'fridge', ...fields }, user);
}

export function listKeptNames({ detections }) {
  return detections
    .filter(({ kept }) => kept)
    .map(({ name }) => name)
    .sort();
}

export async function readCounter(user) {
  return (await adminFirestore.doc(`users/${user.uid}/usage/scans`).get()).data();
}

export function seedCounter(user, count, resetsAt = Date.now() + HOUR_MS) {
  return adminFirestore
    .doc(`users/${user.uid}/usage/scans`)
    .set({ count, resetsAt: Timestamp.fromMillis(resetsAt) });
}
