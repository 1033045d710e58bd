import { doc, getFirestore, updateDoc } from 'firebase/firestore/lite';

import type { ExamMode } from '../domain/examModes';
import { PROFILES_COLLECTION } from '../domain/profile';
import { convertToCallError } from './callError';

export async function writeDefaultMode(userId: string, defaultMode: ExamMode): Promise<void> {
  try {
    await updateDoc(doc(getFirestore(), PROFILES_COLLECTION, userId), { defaultMode });
  } catch (error) {
    throw convertToCallError(error);
  }
}
