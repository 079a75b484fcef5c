import { type FilmingIssue, getCenter, type SwingView } from '@golf/domain/swings';

import { findHipEdge } from './hip-edge.ts';
import type { MeasuredEvent, BodyPosition, SwingPositions } from './swing-positions.ts';

// Lengths are in torso lengths. The ankles are about 1 apart face on, and about 0.1 down the line.
const VIEW_BOUNDARY_STANCE_WIDTH = 0.5;
const MAX_DOWN_THE_LINE_STANCE_WIDTH = 0.25;
const MAX_FOOT_LINE_SLOPE = Math.tan((7 * Math.PI) / 180);
const MAX_LEAD_ANKLE_DRIFT = 0.2;
const MAX_CAMERA_SHIFT = 0.2;
const MAX_CAMERA_ZOOM = 0.04;
const MAX_EDGE_BLUR_WIDTH = 0.075;
const MAX_DOWNSWING_MS = 600;
const MIN_DOWNSWING_FRAME_COUNT = 5;

function getStanceWidth({ address, torsoLength }: SwingPositions): number {
  return Math.abs(address.joints.leftAnkle.x - address.joints.rightAnkle.x) / torsoLength;
}

function isWrongView(positions: SwingPositions): boolean {
  const apparentView: SwingView =
    getStanceWidth(positions) > VIEW_BOUNDARY_STANCE_WIDTH ? 'faceOn' : 'downTheLine';
  return apparentView !== positions.view;
}

function isBodyOutOfFrame({ address, frameSize }: SwingPositions): boolean {
  const { leftAnkle, rightAnkle } = address.joints;
  return [leftAnkle, rightAnkle, getCenter(address.joints, 'Ear')].some(
    ({ x, y }) => x < 0 || y < 0 || x > frameSize.width || y > frameSize.height,
  );
}

function hasCameraMoved({ cameraMotion, torsoLength }: SwingPositions, event: MeasuredEvent): boolean {
  const { shiftX, shiftY, scale } = cameraMotion[event];
  return Math.hypot(shiftX, shiftY) > MAX_CAMERA_SHIFT * torsoLength || Math.abs(scale - 1) > MAX_CAMERA_ZOOM;
}

function isCameraSkewed(positions: SwingPositions): boolean {
  if (positions.view === 'downTheLine') return getStanceWidth(positions) > MAX_DOWN_THE_LINE_STANCE_WIDTH;
  const { leftAnkle, rightAnkle } = positions.address.joints;
  return Math.abs((leftAnkle.y - rightAnkle.y) / (leftAnkle.x - rightAnkle.x)) > MAX_FOOT_LINE_SLOPE;
}

function hasLeadFootMoved({
  address,
  impact,
  cameraMotion,
  forwardDirection,
  torsoLength,
}: SwingPositions): boolean {
  function getLeadAnkleX({ joints }: BodyPosition): number {
    return (
      forwardDirection *
      Math.max(forwardDirection * joints.leftAnkle.x, forwardDirection * joints.rightAnkle.x)
    );
  }
  return (
    Math.abs(getLeadAnkleX(impact) - getLeadAnkleX(address) - cameraMotion.impact.shiftX) >
    MAX_LEAD_ANKLE_DRIFT * torsoLength
  );
}

function isOutlineUnclear(positions: SwingPositions, event: MeasuredEvent): boolean {
  return [positions.address, positions[event]].some(
    (position) => findHipEdge(position, positions).blurWidth > MAX_EDGE_BLUR_WIDTH,
  );
}

/** Each check returns true when the clip has that issue for a measurement taken at `event`. */
export const FILMING_CHECKS: Record<
  FilmingIssue,
  (positions: SwingPositions, event: MeasuredEvent) => boolean
> = {
  wrongView: isWrongView,
  bodyOutOfFrame: isBodyOutOfFrame,
  cameraMoved: hasCameraMoved,
  cameraAngle: isCameraSkewed,
  feetMoved: hasLeadFootMoved,
  unclearOutline: isOutlineUnclear,
  addressMissing: ({ isAddressInClip }) => !isAddressInClip,
  // Phones ramp into and out of slow motion, which distorts any ratio of durations.
  slowMotion: ({ eventTimesMs }) => eventTimesMs.impact - eventTimesMs.top > MAX_DOWNSWING_MS,
  lowFrameRate: ({ downswingFrameCount }) => downswingFrameCount < MIN_DOWNSWING_FRAME_COUNT,
};
