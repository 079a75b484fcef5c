import { COURSE_FEATURE_IDS, COURSE_FEATURES } from '@golf/domain/tournaments';
import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { PictureTile, Row } from '../../../ui/index.ts';
import { FeaturePicture } from './feature-picture.tsx';
import type { StepProps } from './step-props.ts';

const PICTURE_HEIGHT_SHARE = 0.13;

export function FeaturesStep({ control }: StepProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'features' }).field;
  const { height } = useWindowDimensions();
  return (
    <Row gap={8} align="stretch" canWrap>
      {COURSE_FEATURE_IDS.map((featureId) => (
        <PictureTile
          key={featureId}
          role="checkbox"
          columnCount={3}
          title={COURSE_FEATURES[featureId].label}
          picture={<FeaturePicture featureId={featureId} />}
          pictureHeight={height * PICTURE_HEIGHT_SHARE}
          isSelected={value.includes(featureId)}
          onPress={() => onChange(xor(value, [featureId]))}
        />
      ))}
    </Row>
  );
}
