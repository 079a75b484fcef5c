import type { ReactNode } from 'react';

import { Column, Illustration, RADIUS, Row, Screen, ScreenHeader, Text } from '../../ui/index.ts';

const CREDITS = [
  {
    illustration: 'chart',
    title: 'Scoring and distances',
    text: 'Amateur averages published by Shot Scope. Putting and shot patterns from Mark Broadie’s research. Club gaps from HackMotion’s distance chart.',
  },
  {
    illustration: 'clouds',
    title: 'Typical weather',
    text: 'Statistics derived from TMY3 (DOE/NREL/Alliance), CWEC 2016 (Environment and Climate Change Canada) and TMYx (Linda Lawrie and Drury Crawley, Climate.OneBuilding.Org), which draws on NOAA and Copernicus ERA5 records.',
  },
  {
    illustration: 'camera',
    title: 'Swing tracking',
    text: 'Google’s MediaPipe Pose model, under the Apache License 2.0. Reference ranges measured on GolfDB (McNally and others, 2019).',
  },
  {
    illustration: 'bunker',
    title: 'Rules and handicaps',
    text: 'Based on the Rules of Golf and the World Handicap System, from The R&A and the USGA. Your handicap here is an unofficial estimate.',
  },
  {
    illustration: 'scorecard',
    title: 'Type and icons',
    text: 'Bricolage Grotesque and Inter, under the SIL Open Font License. Lucide icons, under the ISC License.',
  },
] as const;

export function CreditsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Data credits" />}>
      <Text role="heading" variant="title">
        Built on this work
      </Text>
      <Text color="textMuted">None of its authors endorses the app.</Text>
      {CREDITS.map(({ illustration, title, text }) => (
        <Row key={title} gap={16} align="flex-start" style={{ marginTop: 10 }}>
          <Illustration name={illustration} style={{ width: 84, height: 84, borderRadius: RADIUS.card }} />
          <Column flex={1} gap={4}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </Screen>
  );
}
