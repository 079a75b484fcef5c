import { describeCourse, type CourseCard } from '@golf/domain/courses';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Button, Column, ListCard, ListRow, Row, Sheet } from '../../ui/index.ts';
import { CourseThumbnail } from './course-thumbnail.tsx';
import { useCourseCards } from './use-course-cards.ts';

interface CoursePickerProps {
  selectedCardId: string | null;
  onSelect(card: CourseCard): void;
}

/** An inline field for choosing a course. A card that the golfer scans, types or finds from here is selected too. */
export function CoursePicker({ selectedCardId, onSelect }: CoursePickerProps): ReactNode {
  const { createId } = useServices();
  const cards = useCourseCards();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const newCardId = useRef<string | null>(null);
  const selectedCard = cards.find(({ id }) => id === selectedCardId);

  useEffect(() => {
    const newCard = cards.find(({ id }) => id === newCardId.current);
    if (!newCard) return;
    newCardId.current = null;
    onSelect(newCard);
  }, [cards, onSelect]);

  function createCard(pathname: '/courses/scan' | '/courses/new'): void {
    newCardId.current = createId();
    setIsSheetOpen(false);
    router.push({ pathname, params: { newCardId: newCardId.current } });
  }

  function renderRow(card: CourseCard, onPress: () => void): ReactNode {
    return (
      <ListRow
        key={card.id}
        title={card.course.name}
        subtitle={describeCourse(card.course)}
        leading={<CourseThumbnail courseName={card.course.name} />}
        onPress={onPress}
      />
    );
  }

  const choices = (
    <Column gap={12}>
      {cards.length > 0 && (
        <ListCard>
          {cards.map((card) =>
            renderRow(card, () => {
              setIsSheetOpen(false);
              onSelect(card);
            }),
          )}
        </ListCard>
      )}
      <Row canWrap>
        <Button
          variant="secondary"
          size="small"
          icon={ScanLine}
          label="Scan a card"
          style={{ flexGrow: 1 }}
          onPress={() => createCard('/courses/scan')}
        />
        <Button
          variant="secondary"
          size="small"
          icon={PencilLine}
          label="Enter by hand"
          style={{ flexGrow: 1 }}
          onPress={() => createCard('/courses/new')}
        />
      </Row>
    </Column>
  );
  if (!selectedCard) return choices;
  return (
    <>
      <ListCard>{renderRow(selectedCard, () => setIsSheetOpen(true))}</ListCard>
      <Sheet isOpen={isSheetOpen} title="Choose a course" onClose={() => setIsSheetOpen(false)}>
        {choices}
      </Sheet>
    </>
  );
}
