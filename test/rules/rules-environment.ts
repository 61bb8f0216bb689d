import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type DocumentData, setDoc, setLogLevel } from 'firebase/firestore';

const RULES_PATH = path.join(__dirname, '../../firestore.rules');

export type Actor = 'owner' | 'stranger' | 'signed-out';

/** Registers the hooks that load firestore.rules and give each test a new owner. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  let ownerId: string;
  let contexts;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-rummage-rules',
      firestore: { rules: readFileSync(RULES_PATH, 'utf8') },
    });
  });

  beforeEach(() => {
    ownerId = randomUUID();
    contexts = {
      owner: environment.authenticatedContext(ownerId),
      stranger: environment.authenticatedContext('stranger'),
      'signed-out': environment.unauthenticatedContext(),
    };
  });

  afterAll(() => environment.cleanup());

  const getFirestore = (actor: Actor) => contexts[actor].firestore();

  return {
    getOwnerId: () => ownerId,
    getFirestore,
    /** `documentPath` is relative to the owner's users/{uid} document. */
    getReference: (actor: Actor, documentPath: string) =>
      doc(getFirestore(actor), `users/${ownerId}/${documentPath}`),
    /** Bypasses the rules. */
    seedDocument: (documentPath: string, data: DocumentData) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), `users/${ownerId}/${documentPath}`), data),
      ),
  };
}
