/**
 * Runs in the page. With no graphics card, filling the map's pixels costs more than all else in
 * a test. So the map loads, lays out and answers presses as ever, at a lower frame rate, and its
 * draw calls do nothing until a screenshot sets `isPainting`.
 */
export function renderFrugally(keepsFrameRate = false) {
  const FRAME_MS = 80;

  const gl = WebGL2RenderingContext.prototype;
  for (const name of ['clear', 'drawArrays', 'drawElements']) {
    const paint = gl[name];
    gl[name] = function (...args) {
      if (window.isPainting) paint.apply(this, args);
    };
  }

  if (keepsFrameRate) return;
  window.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_MS);
  window.cancelAnimationFrame = (id) => clearTimeout(id);
}
