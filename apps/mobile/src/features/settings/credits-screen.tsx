import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Scale from 'lucide-react-native/icons/scale';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';

import { Card, IconTile, Row, Screen, ScreenHeader, Text } from '../../ui/index.ts';

const CREDITS = [
  {
    icon: ChartColumn,
    title: 'Scoring and distances',
    text: 'Amateur averages published by Shot Scope. Putting and shot patterns from Mark Broadie’s research. Club gaps from HackMotion’s distance chart.',
  },
  {
    icon: CloudSun,
    title: 'Typical weather',
    text: 'Statistics derived from TMY3 (DOE/NREL/Alliance), CWEC 2016 (Environment and Climate Change Canada) and TMYx (Linda Lawrie and Drury Crawley, Climate.OneBuilding.Org), which draws on NOAA and Copernicus ERA5 records.',
  },
  {
    icon: PersonStanding,
    title: 'Swing tracking',
    text: 'Google’s MediaPipe Pose model, under the Apache License 2.0. Reference ranges measured on GolfDB (McNally and others, 2019).',
  },
  {
    icon: Scale,
    title: 'Rules and handicaps',
    text: 'Based on the Rules of Golf and the World Handicap System, from The R&A and the USGA. Your handicap here is an unofficial estimate.',
  },
  {
    icon: Type,
    title: 'Type and icons',
    text: 'Bricolage Grotesque and Inter, under the SIL Open Font License. Lucide icons, under the ISC License.',
  },
];

export function CreditsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Data credits" />}>
      <Text color="textMuted">Your coach builds on this work. None of its authors endorses the app.</Text>
      {CREDITS.map(({ icon, title, text }) => (
        <Card key={title} gap={8}>
          <Row>
            <IconTile icon={icon} size={38} />
            <Text role="heading" variant="subheading">
              {title}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
