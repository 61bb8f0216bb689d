import { createStore } from 'zustand/vanilla';
import type { SessionScope } from '@application/session/session-scope';
import type { ReadonlyStore } from '@application/storage/persisted-store';
import type { StorageLocation } from '@domain/inventory/location';
import { addRecognition, createScanSession } from '@domain/scan/edit-session';
import type { Recognition } from '@domain/scan/photo-scanner';
import type { Photo } from '@domain/scan/photo-source';
import { scanSessionSchema, type ScanSession } from '@domain/scan/scan-session';
import { wasSessionApplied } from '@domain/scan/submit-session';

export interface ReviewStore {
  draft: ReadonlyStore<ScanSession | null>;
  /** Photos are never stored, so a draft restored after a restart has none. */
  photos: ReadonlyStore<readonly Photo[]>;
  /** Starts a review, or joins the open one. */
  addScan(photo: Photo, location: StorageLocation, recognition: Recognition): void;
  editDraft(update: (session: ScanSession) => ScanSession): Promise<void>;
  /** Reopens `session` unless another review has been started. */
  restoreDraft(session: ScanSession): void;
  discardDraft(): void;
}

export async function openReviewStore({
  adapters,
  repository,
  openDraft,
}: SessionScope): Promise<ReviewStore> {
  const draft = await openDraft('review', scanSessionSchema);
  const photos = createStore<readonly Photo[]>(() => []);

  function addScan(photo: Photo, location: StorageLocation, recognition: Recognition): void {
    const session =
      draft.getState() ?? createScanSession(adapters.createId(), location, repository.getCurrentTime());
    photos.setState([...photos.getState(), photo], true);
    void draft.saveValue(
      addRecognition(session, { photoId: photo.id, location, recognition }, adapters.createId),
    );
  }

  async function editDraft(update: (session: ScanSession) => ScanSession): Promise<void> {
    const session = draft.getState();
    if (session) await draft.saveValue({ ...update(session), isEdited: true });
  }

  function restoreDraft(session: ScanSession): void {
    if (draft.getState() === null) void draft.saveValue({ ...session, submittedItems: null });
  }

  function discardDraft(): void {
    void draft.saveValue(null);
    photos.setState([], true);
  }

  const restoredSession = draft.getState();
  if (restoredSession && wasSessionApplied(restoredSession, repository.getSnapshot().inventory))
    discardDraft();

  return { draft, photos, addScan, editDraft, restoreDraft, discardDraft };
}
