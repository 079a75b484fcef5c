import {
  filterCourseCards,
  hasReviewUpdate,
  type CourseCard,
  type LibraryCourse,
} from '@golf/domain/courses';
import { formatCount } from '@golf/domain/primitives';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';

import { ConnectionError, getErrorMessage } from '../../services/api-client.ts';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  LockedState,
  Notice,
  OfflineState,
  Row,
  Screen,
  SCREEN_CONTENT_STYLE,
  ScreenHeader,
  SegmentedControl,
  Sheet,
} from '../../ui/index.ts';
import { useMembershipStatus } from '../membership/use-membership.ts';
import { CourseRow } from './course-row.tsx';
import { CourseScorecard } from './course-scorecard.tsx';
import { CourseSearchField } from './course-search-field.tsx';
import { NO_POSITION, PositionPicker } from './position-picker.tsx';
import { useCourseCards } from './use-course-cards.ts';
import { useCopyLibraryCourse, useLibrarySearch } from './use-course-library.ts';

const TABS = [
  { value: 'mine', label: 'My cards' },
  { value: 'library', label: 'Library' },
] as const;
type Tab = (typeof TABS)[number]['value'];

function RowGap(): ReactNode {
  return <Column style={{ height: 10 }} />;
}

export function LibraryScreen(): ReactNode {
  const [tab, setTab] = useState<Tab>('mine');
  const [query, setQuery] = useState('');
  const [origin, setOrigin] = useState(NO_POSITION);
  const [previewedCourse, setPreviewedCourse] = useState<LibraryCourse | null>(null);
  const isMember = useMembershipStatus() === 'active';
  const cards = useCourseCards();
  const search = useLibrarySearch(query, origin.position, tab === 'library' && isMember);
  const copyLibraryCourse = useCopyLibraryCourse();
  const decisionCount = cards.filter(
    (card) => hasReviewUpdate(card) && card.reviewState !== 'pending',
  ).length;

  function addPreviewedCourse(): void {
    const cardId = previewedCourse && copyLibraryCourse(previewedCourse);
    setPreviewedCourse(null);
    if (cardId) router.push(`/courses/${cardId}`);
  }

  function renderEmptyState(): ReactNode {
    if (tab === 'mine') {
      return (
        <EmptyState
          illustration="scorecard"
          title={cards.length === 0 ? 'Add your home course' : 'Not among your cards'}
          message="Scan its scorecard, type in the pars, or find it in the library."
          actions={[{ label: 'Search the library', variant: 'link', onPress: () => setTab('library') }]}
        />
      );
    }
    if (!isMember)
      return (
        <LockedState
          message="Renew to search the library. Your own cards are still here."
          onUnlock={() => router.push('/paywall')}
        />
      );
    if (search.isPending) return <LoadingState label="Searching" blockHeights={[140, 140, 140]} />;
    if (search.error instanceof ConnectionError)
      return (
        <OfflineState
          message="The library is online. Your own cards work anywhere."
          onRetry={search.refetch}
        />
      );
    if (search.isError)
      return <ErrorState message={getErrorMessage(search.error)} onRetry={search.refetch} />;
    return (
      <EmptyState
        illustration="green"
        title="Be the first to add it"
        message="No approved course matches. Scan its scorecard and you can play it right away."
      />
    );
  }

  const listHeader = (
    <Column gap={10} style={{ marginBottom: 12 }}>
      <SegmentedControl<Tab>
        label="Courses to show"
        variant="tabs"
        options={TABS}
        value={tab}
        onChange={setTab}
      />
      {(tab === 'library' || cards.length > 0) && <CourseSearchField query={query} onChange={setQuery} />}
      {tab === 'library' && isMember && !search.isError && (
        <PositionPicker value={origin} onChange={setOrigin} />
      )}
      {tab === 'mine' && decisionCount > 0 && (
        <Notice
          tone="positive"
          icon={ClipboardCheck}
          message={`${formatCount(decisionCount, 'card')} back from review`}
          action={{
            label: 'See',
            accessibilityLabel: 'See reviews',
            onPress: () => router.push('/courses/status'),
          }}
        />
      )}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Courses"
          trailing={
            <IconButton
              icon={ClipboardCheck}
              label="Course Card status"
              onPress={() => router.push('/courses/status')}
            />
          }
        />
      }
      footer={
        <Row gap={8}>
          <Button
            icon={ScanLine}
            label="Scan a card"
            style={{ flex: 1 }}
            onPress={() => router.push('/courses/scan')}
          />
          <IconButton
            icon={PencilLine}
            label="Enter by hand"
            variant="secondary"
            size={56}
            onPress={() => router.push('/courses/new')}
          />
        </Row>
      }
    >
      <FlashList<CourseCard | LibraryCourse>
        data={tab === 'mine' ? filterCourseCards(cards, query) : (search.data ?? [])}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<>{renderEmptyState()}</>}
        ItemSeparatorComponent={RowGap}
        renderItem={({ item }) =>
          'reviewState' in item ? (
            <CourseRow
              entry={item}
              reviewState={item.reviewState}
              onPress={() => router.push(`/courses/${item.id}`)}
            />
          ) : (
            <CourseRow entry={item} onPress={() => setPreviewedCourse(item)} />
          )
        }
      />
      <Sheet
        isOpen={previewedCourse !== null}
        title={previewedCourse?.course.name ?? ''}
        footer={<Button label="Add to my cards" onPress={addPreviewedCourse} />}
        onClose={() => setPreviewedCourse(null)}
      >
        {previewedCourse && <CourseScorecard course={previewedCourse.course} />}
      </Sheet>
    </Screen>
  );
}
