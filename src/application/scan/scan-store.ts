import { createStore } from 'zustand/vanilla';
import type { SessionScope } from '@application/session/session-scope';
import type { ReadonlyStore } from '@application/storage/persisted-store';
import type { StorageLocation } from '@domain/inventory/location';
import type { ScanFailure } from '@domain/scan/photo-scanner';
import type { Photo, PhotoSource } from '@domain/scan/photo-source';
import { countRemainingScans } from '@domain/scan/scan-usage';
import type { ReviewStore } from './review-store';

export type ScanState =
  | { status: 'idle' | 'capturing' }
  | { status: 'done'; detectionCount: number }
  | { status: 'analyzing'; photo: Photo }
  | { status: 'failed'; failure: ScanFailure | 'photo-unusable'; photo: Photo | null };

export interface ScanStore extends ReadonlyStore<ScanState> {
  startScan(method: keyof PhotoSource, location: StorageLocation): Promise<void>;
  /** Sends the failed photo again under the same scanId. */
  retryScan(location: StorageLocation): Promise<void>;
  /** Returns to idle. The result of a request in flight is ignored. */
  cancelScan(): void;
}

type ScanDependencies = Pick<SessionScope, 'adapters' | 'repository'> & { review: ReviewStore };

/** Takes one photo from the camera or library through recognition into the review. */
export function createScanStore({ adapters, repository, review }: ScanDependencies): ScanStore {
  const store = createStore<ScanState>(() => ({ status: 'idle' }));

  /** Returns a function that tells whether `state` is still current, that is, was not cancelled. */
  function enterState(state: ScanState): () => boolean {
    store.setState(state, true);
    return () => store.getState() === state;
  }

  async function loadPhoto(method: keyof PhotoSource): Promise<Photo | null> {
    const uri = await adapters.camera[method]();
    return uri === null ? null : { ...(await adapters.photoFiles.loadPhoto(uri)), id: adapters.createId() };
  }

  async function analyzePhoto(photo: Photo, location: StorageLocation): Promise<void> {
    const isCurrent = enterState({ status: 'analyzing', photo });
    const result = await adapters.photoScanner.scanPhoto({
      image: photo.base64,
      location,
      timeZone: adapters.getTimeZone(),
      scanId: photo.id,
    });
    if (!isCurrent()) return;

    if (result.ok) {
      review.addScan(photo, location, result.value);
      enterState({ status: 'done', detectionCount: result.value.detections.length });
    } else {
      enterState({ status: 'failed', failure: result.failure, photo });
    }
  }

  async function startScan(method: keyof PhotoSource, location: StorageLocation): Promise<void> {
    if (store.getState().status !== 'idle') return;
    if (countRemainingScans(repository.getSnapshot().scanUsage, repository.getCurrentTime()) === 0) {
      enterState({ status: 'failed', failure: 'limit', photo: null });
      return;
    }

    const isCurrent = enterState({ status: 'capturing' });
    const photo = await loadPhoto(method).catch(() => 'unusable' as const);
    if (!isCurrent()) return;

    if (photo === 'unusable') enterState({ status: 'failed', failure: 'photo-unusable', photo: null });
    else if (photo === null) cancelScan();
    else await analyzePhoto(photo, location);
  }

  async function retryScan(location: StorageLocation): Promise<void> {
    const state = store.getState();
    if (state.status === 'failed' && state.photo) await analyzePhoto(state.photo, location);
  }

  function cancelScan(): void {
    enterState({ status: 'idle' });
  }

  return { ...store, startScan, retryScan, cancelScan };
}
