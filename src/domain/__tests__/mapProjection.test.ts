import {
  getNetworkCamera,
  MAX_ZOOM,
  panCamera,
  projectPosition,
  zoomCamera,
} from '../mapProjection';

const PULA = { lat: 44.8799, lon: 13.8466 };
const VUKOVAR = { lat: 45.3579, lon: 18.9896 };
const CAMERA = { center: { lat: 45, lon: 16 }, zoom: 7 };

function getOffsetFromCenter(position, { center, zoom }) {
  const [point, centerPoint] = [projectPosition(position, zoom), projectPosition(center, zoom)];
  return { x: point.x - centerPoint.x, y: point.y - centerPoint.y };
}

function closeToPoint({ x, y }) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

it("projects Zagreb into Web Mercator's tile 557/365 at zoom 10", () => {
  const { x, y } = projectPosition({ lat: 45.8047, lon: 15.9787 }, 10);

  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([557, 365]);
});

it.each([320, 430])('fits Pula and Vukovar into width=%i', (width) => {
  const camera = getNetworkCamera(width);

  expect(getOffsetFromCenter(PULA, camera).x).toBeGreaterThan(-width / 2);
  expect(getOffsetFromCenter(VUKOVAR, camera).x).toBeLessThan(width / 2);
});

it('moves the content by the offset of a pan', () => {
  const offset = { x: 40, y: -25 };

  expect(getOffsetFromCenter(CAMERA.center, panCamera(CAMERA, offset))).toEqual(
    closeToPoint(offset),
  );
});

it('keeps the focus in position during a zoom', () => {
  const focus = getOffsetFromCenter(PULA, CAMERA);

  expect(getOffsetFromCenter(PULA, zoomCamera(CAMERA, 3, focus))).toEqual(closeToPoint(focus));
});

it('limits the zoom', () => {
  expect(zoomCamera(CAMERA, 1e6, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM);
});
