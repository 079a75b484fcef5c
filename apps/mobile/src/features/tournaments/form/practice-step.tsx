import {
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  PRACTICE_LOCATION_LABELS,
  PRACTICE_LOCATIONS,
} from '@golf/domain/skills';
import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import {
  Card,
  LocationPicture,
  Notice,
  PictureTile,
  Row,
  SectionHeader,
  Stepper,
  useIsShortWindow,
} from '../../../ui/index.ts';
import type { StepProps } from './step-props.ts';

const TALL_PICTURE_HEIGHT = 118;

export function PracticeStep({ control }: StepProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const { value: minutes, onChange: setMinutes } = useController({ control, name: 'practiceMinutes' }).field;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'practiceLocations' });
  return (
    <>
      <Card>
        <Stepper
          size="large"
          label="minutes"
          caption="minutes a session"
          value={minutes}
          minimum={MIN_PRACTICE_MINUTES}
          maximum={MAX_PRACTICE_MINUTES}
          step={5}
          onChange={setMinutes}
        />
      </Card>
      <SectionHeader title="Places you can use" />
      {error?.message && <Notice tone="error" message={error.message} />}
      <Row gap={8} align="stretch" canWrap>
        {PRACTICE_LOCATIONS.map((location) => (
          <PictureTile
            key={location}
            role="checkbox"
            columnCount={3}
            title={PRACTICE_LOCATION_LABELS[location]}
            picture={<LocationPicture location={location} />}
            pictureHeight={isShortWindow ? undefined : TALL_PICTURE_HEIGHT}
            isSelected={value.includes(location)}
            onPress={() => onChange(xor(value, [location]))}
          />
        ))}
      </Row>
    </>
  );
}
