import { filterCourseCards, type CourseCard } from '@golf/domain/courses';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import { Button, Column, LoadingState, Notice, Row, SectionHeader, Sheet, Text } from '../../ui/index.ts';
import { CourseRow } from './course-row.tsx';
import { CourseSearchField } from './course-search-field.tsx';
import { useCourseCards } from './use-course-cards.ts';
import { useCopyLibraryCourse, useLibrarySearch } from './use-course-library.ts';

/** The picker sits in its parent's scroll view, so it cannot virtualize. Searching reaches the rest. */
const MAX_LISTED_CARD_COUNT = 20;

interface CourseChoicesProps {
  onSelect(card: CourseCard): void;
  /** Announces the id of a card that is about to be saved. */
  onCreate(cardId: string | null): void;
}

function CourseChoices({ onSelect, onCreate }: CourseChoicesProps): ReactNode {
  const { createId } = useServices();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const cards = filterCourseCards(useCourseCards(), query);
  const copyLibraryCourse = useCopyLibraryCourse();
  const search = useLibrarySearch(query, null, isSearching);
  const libraryCourses = search.data?.filter(({ id }) => !cards.some((card) => card.libraryCourseId === id));

  function createCard(pathname: '/courses/scan' | '/courses/new'): void {
    const newCardId = createId();
    onCreate(newCardId);
    router.push({ pathname, params: { newCardId } });
  }

  return (
    <Column gap={10}>
      <CourseSearchField query={query} onChange={setQuery} />
      <Row gap={8} canWrap>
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
      {cards.slice(0, MAX_LISTED_CARD_COUNT).map((card) => (
        <CourseRow key={card.id} entry={card} onPress={() => onSelect(card)} />
      ))}
      {cards.length > MAX_LISTED_CARD_COUNT && (
        <Text color="textMuted">Search to find your other cards.</Text>
      )}
      {isSearching && (
        <>
          <SectionHeader title="In the library" />
          {search.isPending && <LoadingState label="Searching" blockHeights={[86]} />}
          {search.isError && (
            <Notice
              icon={CloudOff}
              message={getErrorMessage(search.error)}
              action={{ label: 'Retry', onPress: search.refetch }}
            />
          )}
          {libraryCourses?.length === 0 && (
            <Text color="textMuted">No other course matches. Scan its card to add it.</Text>
          )}
          {libraryCourses?.map((entry) => (
            <CourseRow key={entry.id} entry={entry} onPress={() => onCreate(copyLibraryCourse(entry))} />
          ))}
        </>
      )}
    </Column>
  );
}

interface CoursePickerProps {
  selectedCardId: string | null;
  /** Replaces the row of the selected card. */
  renderSelection?(openChoices: () => void): ReactNode;
  onSelect(card: CourseCard): void;
}

/** An inline field for choosing a course. A card that the golfer scans, types or finds from here is selected too. */
export function CoursePicker({ selectedCardId, renderSelection, onSelect }: CoursePickerProps): ReactNode {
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

  const choices = (
    <CourseChoices
      onSelect={(card) => {
        setIsSheetOpen(false);
        onSelect(card);
      }}
      onCreate={(cardId) => {
        setIsSheetOpen(false);
        newCardId.current = cardId;
      }}
    />
  );
  const openChoices = (): void => setIsSheetOpen(true);
  const selection =
    renderSelection?.(openChoices) ??
    (selectedCard && <CourseRow entry={selectedCard} actionLabel="Change" onPress={openChoices} />);
  if (!selection) return choices;
  return (
    <>
      {selection}
      <Sheet isOpen={isSheetOpen} title="Choose a course" onClose={() => setIsSheetOpen(false)}>
        {choices}
      </Sheet>
    </>
  );
}
