import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { COLLECTION_NAMES } from '@infrastructure/sync/row-version';
import { setUpRulesEnvironment } from './rules-environment';
import { buildDocument, getRowPath } from './valid-documents';

const { getOwnerId, getFirestore, getReference, seedDocument } = setUpRulesEnvironment();

const ACTORS = ['owner', 'stranger', 'signed-out'];

const TARGETS = [
  ...COLLECTION_NAMES.map((name) => ({
    name,
    path: getRowPath(name),
    buildData: () => buildDocument(name, getOwnerId()),
    ownerOperations: ['create', 'get', 'list', 'update'],
  })),
  {
    name: 'the user document',
    path: '',
    buildData: () => ({ role: 'admin', plan: 'paid' }),
    ownerOperations: ['get'],
  },
  {
    name: 'the scan counter',
    path: 'usage/scans',
    buildData: () => ({ count: 0, resetsAt: Timestamp.now() }),
    ownerOperations: ['get'],
  },
  {
    name: 'the clock probe',
    path: 'clock/probe',
    buildData: () => ({ syncedAt: serverTimestamp() }),
    ownerOperations: ['create', 'get', 'update'],
  },
  ...['notes/note-1', 'usage/other', `${getRowPath('inventory')}/${getRowPath('inventory')}`].map((path) => ({
    name: `the unknown path ${path}`,
    path,
    buildData: () => buildDocument('inventory', getOwnerId()),
    ownerOperations: [],
  })),
];

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

async function listAllowedOperations(actor, { path, buildData }) {
  const reference = getReference(actor, path);
  const group = collectionGroup(getFirestore(actor), reference.parent.id);
  const create = await isAllowed(setDoc(reference, buildData()));
  await seedDocument(path, buildData());
  const outcomes = {
    create,
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(reference.parent)),
    groupQuery: await isAllowed(getDocs(group)),
    filteredGroupQuery: await isAllowed(getDocs(query(group, where('userId', '==', getOwnerId())))),
    update: await isAllowed(setDoc(reference, buildData())),
    delete: await isAllowed(deleteDoc(reference)),
  };
  return Object.keys(outcomes).filter((operation) => outcomes[operation]);
}

describe.each(TARGETS)('$name', (target) => {
  it(`allows the owner exactly [${target.ownerOperations}]`, async () => {
    expect(await listAllowedOperations('owner', target)).toEqual(target.ownerOperations);
  });

  it.each(['stranger', 'signed-out'])('allows a %s client nothing', async (actor) => {
    expect(await listAllowedOperations(actor, target)).toEqual([]);
  });
});

it.each(COLLECTION_NAMES)("denies a stranger's own userId in the owner's %s", async (name) => {
  await assertFails(setDoc(getReference('stranger', getRowPath(name)), buildDocument(name, 'stranger')));
});

it('allows the owner to read a scan counter that does not exist yet', async () => {
  await assertSucceeds(getDoc(getReference('owner', 'usage/scans')));
});

it('denies any further field in the clock probe', async () => {
  await assertFails(
    setDoc(getReference('owner', 'clock/probe'), { syncedAt: serverTimestamp(), role: 'admin' }),
  );
});

describe.each(['deletedUsers/marker-1', 'recipes/recipe-1'])('the top-level document %s', (path) => {
  it.each(ACTORS)('cannot be read by the %s client', async (actor) => {
    await assertFails(getDoc(doc(getFirestore(actor), path)));
  });

  it.each(ACTORS)('cannot be written by the %s client', async (actor) => {
    await assertFails(setDoc(doc(getFirestore(actor), path), { expiresAt: Timestamp.now() }));
    await assertFails(deleteDoc(doc(getFirestore(actor), path)));
  });
});
