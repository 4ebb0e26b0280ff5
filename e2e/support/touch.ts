import type {Locator, Page} from '@playwright/test';

export interface ScreenPoint {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 10;

export function waitForFrames(page: Page): Promise<unknown> {
  return page.evaluate(
    'new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
  );
}

/** The point of `locator` at a fraction of its width, at half its height, once it has stopped moving. */
export async function getScreenPoint(
  locator: Locator,
  widthFraction = 0.5,
): Promise<ScreenPoint> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator.toString()} is not visible.`);
  }
  return {x: box.x + box.width * widthFraction, y: box.y + box.height / 2};
}

/** Puts a finger on the screen at `start`. */
export async function startTouch(page: Page, start: ScreenPoint) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });

  return {
    async moveTo(end: ScreenPoint): Promise<void> {
      for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
        const fraction = step / DRAG_STEP_COUNT;
        const point = {
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [point],
        });
        await waitForFrames(page);
      }
    },
    async release(): Promise<void> {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });
    },
  };
}

export async function dragByTouch(
  page: Page,
  start: ScreenPoint,
  end: ScreenPoint,
): Promise<void> {
  const touch = await startTouch(page, start);
  await touch.moveTo(end);
  await touch.release();
}
