import { Mutex } from 'async-mutex';
import uniqueId from 'lodash/uniqueId';
import { create } from 'zustand';

import { loadDictionary } from '../content/dictionary';
import { buildPageText } from '../domain/ocr/buildScannedText';
import type { SavedScanPage } from '../domain/ocr/savedScanPage';
import { preparePhoto, recoverPickedPhotos, type Photo } from '../services/photos';
import { getServices } from '../services/services';
import { getUserScope } from '../storage/keys';
import { storedScanPages } from '../storage/scanRecords';
import { runInBackground } from './runInBackground';

export interface ScanPage {
  /** A rotated or retaken page gets a new id, so the result of its earlier reading is dropped. */
  id: string;
  sourceUri: string;
  rotationDegrees: number;
  status: 'reading' | 'read' | 'no-text' | 'failed';
  photo?: Photo;
  text: string;
  isEdited?: boolean;
  /** True once the user has been shown the result of the reading. */
  isReviewed?: boolean;
}

/** The pages of the scan in progress, in reading order. */
export const useScanStore = create<{ pages: ScanPage[] }>(() => ({ pages: [] }));

/** One photo at a time is decoded, which bounds memory. */
const photoMutex = new Mutex();

export function addPages(sourceUris: string[]): void {
  const newPages = sourceUris.map((sourceUri) => createPage(sourceUri, 0));
  useScanStore.setState(({ pages }) => ({ pages: [...pages, ...newPages] }));
  newPages.forEach(queueReading);
}

export function replacePhoto(pageId: string, sourceUri: string, rotationDegrees = 0): void {
  const newPage = createPage(sourceUri, rotationDegrees);
  useScanStore.setState(({ pages }) => ({
    pages: pages.map((page) => (page.id === pageId ? newPage : page)),
  }));
  queueReading(newPage);
}

export function rotatePage({ id, sourceUri, rotationDegrees }: ScanPage): void {
  replacePhoto(id, sourceUri, (rotationDegrees + 90) % 360);
}

export function updatePage(pageId: string, changes: Partial<ScanPage>): void {
  useScanStore.setState(({ pages }) => ({
    pages: pages.map((page) => (page.id === pageId ? { ...page, ...changes } : page)),
  }));
}

export function removePage(pageId: string): void {
  useScanStore.setState(({ pages }) => ({ pages: pages.filter((page) => page.id !== pageId) }));
}

/** Stores the pages that have text, for `restoreScan`. */
export function saveScan(userId: string): Promise<void> {
  const savedPages = useScanStore
    .getState()
    .pages.flatMap(({ photo, text, isEdited }) => (photo && text ? { photo, text, isEdited } : []));
  return storedScanPages.write(getUserScope(userId), savedPages);
}

/** Restores the saved pages, then any photos chosen as the app was killed. Returns the page count. */
export async function restoreScan(userId: string): Promise<number> {
  const savedPages = (await storedScanPages.read(getUserScope(userId))) ?? [];
  useScanStore.setState(({ pages }) => ({ pages: [...savedPages.map(restorePage), ...pages] }));
  const recoveredUris = await recoverPickedPhotos();
  addPages(recoveredUris);
  return savedPages.length + recoveredUris.length;
}

/** Discards the pages, and deletes their photos once the reading in progress has ended. */
export function endScan(userId: string): void {
  useScanStore.setState({ pages: [] });
  runInBackground(storedScanPages.remove(getUserScope(userId)));
  runInBackground(photoMutex.runExclusive(getServices().deleteCachedPhotos));
}

function createPage(sourceUri: string, rotationDegrees: number): ScanPage {
  return { id: uniqueId('page-'), sourceUri, rotationDegrees, status: 'reading', text: '' };
}

function restorePage(savedPage: SavedScanPage): ScanPage {
  return { ...createPage(savedPage.photo.uri, 0), ...savedPage, status: 'read' };
}

function queueReading(page: ScanPage): void {
  photoMutex
    .runExclusive(() => readPage(page))
    .catch(() => updatePage(page.id, { status: 'failed' }));
}

async function readPage({ id, sourceUri, rotationDegrees }: ScanPage): Promise<void> {
  if (!useScanStore.getState().pages.some((page) => page.id === id)) return;
  const photo = await preparePhoto(sourceUri, rotationDegrees);
  updatePage(id, { photo });
  const lines = await getServices().textRecognizer.recognizeLines(photo.uri);
  const text = buildPageText(lines, loadDictionary());
  updatePage(id, { text, status: text === '' ? 'no-text' : 'read' });
}
