import { getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { CollectionName, RowTypes } from '@domain/household/collections';
import { parseRow } from '@domain/household/parse-row';
import { PROFILE_ID } from '@domain/profile/profile';
import { LIMITS } from '@domain/validation/limits';
import type { MealRequest } from './meal-request';

/** Skips deleted and malformed documents. */
function parseDocuments<Name extends CollectionName>(
  collection: Name,
  documents: readonly DocumentSnapshot[],
): RowTypes[Name][] {
  return documents
    .filter((document) => document.exists && document.get('deleted') !== true)
    .flatMap((document) => parseRow(collection, { ...document.data(), id: document.id }) ?? []);
}

/** Throws `failed-precondition` when the user has no valid profile, since the diets are then unknown. */
export async function readHousehold(
  userId: string,
): Promise<Pick<MealRequest, 'profile' | 'inventory' | 'ownRecipes'>> {
  const userDocument = getFirestore().collection('users').doc(userId);
  const [profileDocument, inventorySnapshot, recipeSnapshot] = await Promise.all([
    userDocument.collection('profile').doc(PROFILE_ID).get(),
    userDocument.collection('inventory').where('deleted', '==', false).limit(LIMITS.inventoryRowCount).get(),
    userDocument
      .collection('recipes')
      .where('deleted', '==', false)
      .where('origin', '==', 'own')
      .limit(LIMITS.recipeRowCount)
      .get(),
  ]);

  const [profile] = parseDocuments('profile', [profileDocument]);
  if (!profile)
    throw new HttpsError('failed-precondition', `The document profile/${PROFILE_ID} is missing or invalid.`);
  return {
    profile,
    inventory: parseDocuments('inventory', inventorySnapshot.docs),
    ownRecipes: parseDocuments('recipes', recipeSnapshot.docs),
  };
}
