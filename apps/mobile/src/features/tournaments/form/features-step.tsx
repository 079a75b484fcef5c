import { COURSE_FEATURE_IDS, COURSE_FEATURES } from '@golf/domain/tournaments';
import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { PictureTile, Row, useIsShortWindow } from '../../../ui/index.ts';
import { FeaturePicture } from './feature-picture.tsx';
import type { StepProps } from './step-props.ts';

const TALL_PICTURE_HEIGHT = 118;

export function FeaturesStep({ control }: StepProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'features' }).field;
  const isShortWindow = useIsShortWindow();
  return (
    <Row gap={8} align="stretch" canWrap>
      {COURSE_FEATURE_IDS.map((featureId) => (
        <PictureTile
          key={featureId}
          role="checkbox"
          columnCount={3}
          title={COURSE_FEATURES[featureId].label}
          picture={<FeaturePicture featureId={featureId} />}
          pictureHeight={isShortWindow ? undefined : TALL_PICTURE_HEIGHT}
          isSelected={value.includes(featureId)}
          onPress={() => onChange(xor(value, [featureId]))}
        />
      ))}
    </Row>
  );
}
