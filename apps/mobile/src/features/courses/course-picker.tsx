import { filterCourseCards, type CourseCard, type Position } from '@golf/domain/courses';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import {
  Column,
  ListCard,
  ListRow,
  LoadingState,
  Notice,
  SectionHeader,
  Sheet,
  Text,
} from '../../ui/index.ts';
import { CourseRow } from './course-row.tsx';
import { CourseSearchField } from './course-search-field.tsx';
import { CourseThumbnail } from './course-thumbnail.tsx';
import { NewCardTiles } from './new-card-tiles.tsx';
import { NO_POSITION, PositionPicker } from './position-picker.tsx';
import { useCourseCards } from './use-course-cards.ts';
import { useCopyLibraryCourse, useLibrarySearch } from './use-course-library.ts';

/** The picker sits in its parent's scroll view, so it cannot virtualize. Searching reaches the rest. */
const MAX_LISTED_CARD_COUNT = 20;

interface CourseChoicesProps {
  onSelect(card: CourseCard): void;
  /** Announces the id of a card that is about to be saved. */
  onCreate(cardId: string | null): void;
}

interface LibraryResultsProps extends Pick<CourseChoicesProps, 'onCreate'> {
  query: string;
  position: Position | null;
  /** Their library courses are left out. */
  listedCards: CourseCard[];
}

function LibraryResults({ query, position, listedCards, onCreate }: LibraryResultsProps): ReactNode {
  const copyLibraryCourse = useCopyLibraryCourse();
  const search = useLibrarySearch(query, position, true);
  const courses = search.data?.filter(({ id }) => !listedCards.some((card) => card.libraryCourseId === id));
  return (
    <>
      {search.isPending && <LoadingState label="Searching" blockHeights={[140]} />}
      {search.isError && (
        <Notice
          icon={CloudOff}
          message={getErrorMessage(search.error)}
          action={{ label: 'Retry', onPress: search.refetch }}
        />
      )}
      {courses?.length === 0 && (
        <Text color="textMuted">No other course matches. Scan its card to add it.</Text>
      )}
      {courses?.map((entry) => (
        <CourseRow key={entry.id} entry={entry} onPress={() => onCreate(copyLibraryCourse(entry))} />
      ))}
    </>
  );
}

function CourseChoices({ onSelect, onCreate }: CourseChoicesProps): ReactNode {
  const { createId } = useServices();
  const [query, setQuery] = useState('');
  const [origin, setOrigin] = useState(NO_POSITION);
  const allCards = useCourseCards();
  const cards = filterCourseCards(allCards, query);

  function createCard(pathname: string): void {
    const newCardId = createId();
    onCreate(newCardId);
    router.push({ pathname, params: { newCardId } });
  }

  return (
    <Column gap={10}>
      {allCards.length === 0 && (
        <>
          <NewCardTiles onSelect={createCard} />
          <SectionHeader title="Or find it in the library" />
        </>
      )}
      <CourseSearchField query={query} onChange={setQuery} />
      <PositionPicker value={origin} canChooseTown={false} onChange={setOrigin} />
      {origin.position && (
        <LibraryResults query={query} position={origin.position} listedCards={[]} onCreate={onCreate} />
      )}
      {cards.length > 0 && <SectionHeader title="Your courses" />}
      {cards.slice(0, MAX_LISTED_CARD_COUNT).map((card) => (
        <CourseRow key={card.id} entry={card} onPress={() => onSelect(card)} />
      ))}
      {cards.length > MAX_LISTED_CARD_COUNT && (
        <Text color="textMuted">Search to find your other cards.</Text>
      )}
      {!origin.position && query.trim() !== '' && (
        <>
          <SectionHeader title="In the library" />
          <LibraryResults query={query} position={null} listedCards={cards} onCreate={onCreate} />
        </>
      )}
      {allCards.length > 0 && (
        <>
          <SectionHeader title="Add a course" />
          <NewCardTiles onSelect={createCard} />
        </>
      )}
    </Column>
  );
}

function SelectedCourse({ name, onPress }: { name: string; onPress(): void }): ReactNode {
  const thumbnail = <CourseThumbnail courseName={name} size={44} />;
  return (
    <ListCard>
      <ListRow title={name} subtitle="Change course" leading={thumbnail} onPress={onPress} />
    </ListCard>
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
    (selectedCard && <SelectedCourse name={selectedCard.course.name} onPress={openChoices} />);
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
