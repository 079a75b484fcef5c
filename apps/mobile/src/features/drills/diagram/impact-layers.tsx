import type { ImpactPart } from '@golf/domain/drills';
import type { ReactNode } from 'react';

import { Arrow, Ball, Box, Fill, Landscape, Oval, Stroke, type Layer } from './shapes.tsx';

export const IMPACT_BACKDROP = <Landscape groundY={140} />;

const LABEL_Y = 170;

function LargeBall({ y }: { y: number }): ReactNode {
  return (
    <>
      <Ball x={196} y={y} radius={15} />
      <Stroke
        d={`M196 ${y - 8}h7M193 ${y - 2}h13M196 ${y + 4}h13M193 ${y + 10}h7`}
        color="ink"
        width={2.2}
        pattern="dotted"
        opacity={0.16}
      />
    </>
  );
}

/** An iron from the side, given the SVG paths of its parts. */
function createIron({ shaft, head, face }: Record<'shaft' | 'head' | 'face', string>): Layer {
  return {
    drawing: (
      <>
        <Stroke d={shaft} color="steel" width={4.5} />
        <Fill d={head} color="steel" />
        <Stroke d={face} color="chrome" />
      </>
    ),
  };
}

export const IMPACT_LAYERS: Record<ImpactPart, Layer> = {
  iron: createIron({
    shaft: 'M161 132L182 38',
    head: 'M177 138l-25-34q-5-2-6 3l2 24q2 8 12 8z',
    face: 'M175 135l-22-30',
  }),
  openWedge: createIron({
    shaft: 'M146 126L144 38',
    head: 'M164 136l-38-22q-5 0-4 5l10 18q8 6 20 3z',
    face: 'M161 134l-34-19',
  }),
  driver: {
    drawing: (
      <>
        <Stroke d="M166 104L160 38" color="steel" width={4} />
        <Fill d="M173 98q4 16 2 32-34 8-54-8-4-8 8-16 20-11 44-8z" color="grip" />
        <Stroke d="M174 100q3 14 2 28" color="chrome" width={3} />
      </>
    ),
  },
  ball: { drawing: <LargeBall y={125} /> },
  teedBall: {
    drawing: (
      <>
        <Fill d="M194 146v-20l-5-7h14l-5 7v20z" color="aid" />
        <LargeBall y={104} />
      </>
    ),
  },
  buriedBall: {
    drawing: (
      <>
        <LargeBall y={138} />
        <Fill d="M170 142q8-9 14-2 12 5 24 0 6-7 16 2v18h-54z" color="sand" />
      </>
    ),
    labelPoints: [[170, 174]],
  },
  coin: {
    drawing: (
      <>
        <Oval x={196} y={140} radius={13} radiusY={4.5} color="aid" />
        <Oval x={196} y={138.5} radius={11} radiusY={3} color="sun" />
      </>
    ),
    labelPoints: [[196, LABEL_Y]],
  },
  lowTee: { drawing: <Fill d="M194 152v-14l-6-7h16l-6 7v14z" color="aid" />, labelPoints: [[196, LABEL_Y]] },
  teeAhead: { drawing: <Fill d="M278 141h-24l-7 5v-14l7 5z" color="aid" />, labelPoints: [[260, LABEL_Y]] },
  teeMark: { drawing: null, labelPoints: [[196, LABEL_Y]] },
  towelBehind: {
    drawing: (
      <>
        <Fill d="M36 135h84l-8 15H28z" color="ball" />
        <Stroke d="M46 136l-7 13M53 136l-7 13" color="flag" />
      </>
    ),
    labelPoints: [[76, LABEL_Y]],
  },
  sleeve: {
    drawing: (
      <>
        <Box x={272} y={121} width={52} height={21} radius={3} color="aid" />
        <Box x={282} y={127} width={32} height={9} color="sun" />
      </>
    ),
    labelPoints: [[294, LABEL_Y]],
  },
  brushMark: {
    drawing: <Oval x={180} y={143} radius={46} radiusY={4} color="highlight" />,
    labelPoints: [[180, LABEL_Y]],
  },
  divot: { drawing: <Fill d="M196 140q42 22 84 0z" color="tree" />, labelPoints: [[248, LABEL_Y]] },
  ballLine: { drawing: <Stroke d="M192 141l-10 48" color="ball" width={4} />, labelPoints: [[154, LABEL_Y]] },
  sand: {
    drawing: (
      <>
        <Fill d="M0 140H290q34 0 63-24v74H0z" color="sand" />
        <Stroke d="M24 160h1m40 16h1m30-22h1m160 20h1m44-16h1m26 18h1" color="aid" opacity={0.5} />
      </>
    ),
  },
  splash: {
    drawing: (
      <>
        <Fill d="M160 140q42 30 88 0z" color="aid" opacity={0.35} />
        <Stroke d="M236 130l34-36M246 134l42-24M226 122l16-34" color="aid" width={3} pattern="dotted" />
        <Arrow from={[60, 70]} via={[206, 230]} to={[322, 70]} pattern="dashed" />
      </>
    ),
  },
  entryLine: { drawing: <Stroke d="M162 141l-10 48" color="aid" width={3} />, labelPoints: [[92, LABEL_Y]] },
  shallowArc: { drawing: <Arrow from={[30, 96]} via={[186, 182]} to={[326, 96]} pattern="dashed" /> },
  descendingArc: { drawing: <Arrow from={[36, 62]} via={[206, 180]} to={[332, 126]} pattern="dashed" /> },
  steepArc: { drawing: <Arrow from={[76, 44]} via={[96, 96]} to={[138, 128]} pattern="dashed" /> },
  risingArc: { drawing: <Arrow from={[22, 104]} via={[150, 140]} to={[326, 66]} pattern="dashed" /> },
};
