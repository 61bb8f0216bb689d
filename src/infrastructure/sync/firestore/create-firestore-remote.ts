import {
  collection,
  disableNetwork,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  enableNetwork,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  orderBy,
  query,
  type QuerySnapshot,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore';
import type { CollectionName } from '@domain/household/collections';
import type { ServerRow } from '../row-version';
import type { RemoteStore } from '../sync-ports';
import {
  decodeRowDocument,
  decodeScanUsage,
  encodeRowDocument,
  fromEpochMicroseconds,
  toEpochMilliseconds,
} from './row-documents';

const WITH_METADATA = { includeMetadataChanges: true };

/** The SDK overlays this device's in-flight writes on its snapshots. Those documents are left out. */
function decodeServerRows(collectionName: CollectionName, documents: DocumentSnapshot[]): ServerRow[] {
  return documents
    .filter((document) => !document.metadata.hasPendingWrites)
    .flatMap(
      (document) => decodeRowDocument({ collection: collectionName, id: document.id }, document.data()) ?? [],
    );
}

async function fetchServerDocument(reference: DocumentReference): Promise<DocumentSnapshot> {
  const snapshot = await getDocFromServer(reference);
  if (snapshot.metadata.hasPendingWrites) {
    throw new Error(`An in-flight write hides the server's version of ${reference.path}.`);
  }
  return snapshot;
}

export function createFirestoreRemote(firestore: Firestore, userId: string): RemoteStore {
  const userDocument = doc(firestore, 'users', userId);
  let isNetworkEnabled = true;

  return {
    observeCollection: (collectionName, cursor, { onNext, onError }) => {
      // Unlike where(), startAfter() keeps a document in the result while its server timestamp is pending.
      const changedRows = query(
        collection(userDocument, collectionName),
        orderBy('syncedAt'),
        startAfter(fromEpochMicroseconds(cursor)),
      );
      function handleSnapshot(snapshot: QuerySnapshot): void {
        const changes = snapshot.docChanges(WITH_METADATA).filter((change) => change.type !== 'removed');
        const documents = changes.map((change) => change.doc);
        onNext({
          rows: decodeServerRows(collectionName, documents),
          isCurrent: !snapshot.metadata.fromCache,
        });
      }
      return onSnapshot(changedRows, WITH_METADATA, handleSnapshot, onError);
    },

    fetchChanges: async (collectionName, cursor) => {
      // This query must differ from the listener's, or the SDK answers it from the listener's result.
      const isChanged = where('syncedAt', '>', fromEpochMicroseconds(cursor));
      const snapshot = await getDocsFromServer(query(collection(userDocument, collectionName), isChanged));
      return decodeServerRows(collectionName, snapshot.docs);
    },

    observeScanUsage: ({ onNext, onError }) => {
      function handleSnapshot(snapshot: DocumentSnapshot): void {
        if (!snapshot.metadata.fromCache) onNext(decodeScanUsage(snapshot.data()));
      }
      return onSnapshot(doc(userDocument, 'usage', 'scans'), WITH_METADATA, handleSnapshot, onError);
    },

    writeRow: async (write) => {
      try {
        // Merging preserves the fields that a later release has added to the row.
        await setDoc(doc(userDocument, write.collection, write.id), encodeRowDocument(write, userId), {
          merge: true,
        });
        return 'accepted';
      } catch {
        // The SDK retries transient errors itself.
        return 'rejected';
      }
    },

    fetchRow: async ({ collection: collectionName, id }) => {
      const snapshot = await fetchServerDocument(doc(userDocument, collectionName, id));
      return decodeRowDocument({ collection: collectionName, id }, snapshot.data());
    },

    fetchServerTime: async () => {
      const probe = doc(userDocument, 'clock', 'probe');
      await setDoc(probe, { syncedAt: serverTimestamp() });
      const snapshot = await fetchServerDocument(probe);
      return toEpochMilliseconds(snapshot.get('syncedAt'));
    },

    // The SDK does not observe a phone's network. Re-enabling it skips a backoff of up to a minute.
    setNetworkEnabled: (isEnabled) => {
      if (isEnabled === isNetworkEnabled) return;
      isNetworkEnabled = isEnabled;
      void (isEnabled ? enableNetwork(firestore) : disableNetwork(firestore));
    },
  };
}
