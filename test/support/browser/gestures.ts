import type { Locator } from '@playwright/test';

export async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 - 120, y + height / 2, { steps: 12 });
  await mouse.up();
}
