/** Drags the map from a point of the page by `x` and `y` pixels. */
export async function dragMap(page, from, { x, y }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + x, from.y + y, { steps: 20 });
  await page.mouse.up();
}
