import { type DetectPeople, loadPersonDetector } from './person-detector.ts';
import { type EstimatePose, loadPoseEstimator } from './pose-estimator.ts';

export interface PoseModels {
  detectPeople: DetectPeople;
  estimatePose: EstimatePose;
}

export async function loadPoseModels(): Promise<PoseModels> {
  return {
    detectPeople: await loadPersonDetector(),
    estimatePose: await loadPoseEstimator(),
  };
}
