import {
  CATEGORIES,
  CATEGORY_LABELS,
  FAULT_CODES,
  FAULTS,
  type Category,
  type FaultCode,
} from '@golf/domain/skills';
import { intersection } from 'es-toolkit/array/intersection';
import { xor } from 'es-toolkit/array/xor';
import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, CategoryPicture, OptionCard, PictureTile, Row, Sheet } from '../../ui/index.ts';
import { FAULT_SYMPTOMS } from './fault-symptoms.ts';

/** The window height that the header, the labels of three rows of tiles and the footer take. */
const RESERVED_HEIGHT = 540;
const MIN_PICTURE_HEIGHT = 64;
const MAX_PICTURE_HEIGHT = 130;

interface PainPointsChecklistProps {
  value: readonly FaultCode[];
  onChange(value: FaultCode[]): void;
}

function CategoryFaults({
  category,
  value,
  onChange,
}: PainPointsChecklistProps & { category: Category }): ReactNode {
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const faultCodes = FAULT_CODES.filter((faultCode) => FAULTS[faultCode].category === category);
  const selectedLabels = intersection(value, faultCodes).map((faultCode) => FAULTS[faultCode].label);
  const hasSelection = selectedLabels.length > 0;
  return (
    <>
      <PictureTile
        role="button"
        title={CATEGORY_LABELS[category]}
        description={hasSelection ? selectedLabels.join(', ') : `${faultCodes.length} faults`}
        picture={<CategoryPicture category={category} />}
        pictureHeight={clamp(freeHeight / 3, MIN_PICTURE_HEIGHT, MAX_PICTURE_HEIGHT)}
        isSelected={hasSelection}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={CATEGORY_LABELS[category]}
        footer={<Button label="Done" onPress={closeSheet} />}
        onClose={closeSheet}
      >
        {faultCodes.map((faultCode) => (
          <OptionCard
            key={faultCode}
            role="checkbox"
            title={FAULTS[faultCode].label}
            description={FAULT_SYMPTOMS[faultCode]}
            isSelected={value.includes(faultCode)}
            onPress={() => onChange(xor(value, [faultCode]))}
          />
        ))}
      </Sheet>
    </>
  );
}

/** One tile per category. A tile shows its selected faults, and opens all of them as checkboxes. */
export function PainPointsChecklist(props: PainPointsChecklistProps): ReactNode {
  return (
    <Row canWrap align="stretch">
      {CATEGORIES.map((category) => (
        <CategoryFaults key={category} category={category} {...props} />
      ))}
    </Row>
  );
}
