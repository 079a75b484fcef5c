import { courseCardType } from '@golf/domain/courses';
import { deletePracticePlan, practicePlanType } from '@golf/domain/practice';
import { deleteTournament, type Tournament } from '@golf/domain/tournaments';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { useDocument, useDocuments, useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, ConfirmSheet, IconButton, navigateBack, Screen, ScreenHeader } from '../../ui/index.ts';

interface TournamentFrameProps {
  tournament: Tournament;
  footer: ReactNode;
  children: ReactNode;
}

/** The screen of one tournament, with the controls that edit and delete it. */
export function TournamentFrame({
  tournament: { id, courseCardId },
  footer,
  children,
}: TournamentFrameProps): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const courseName = useDocument(courseCardType, courseCardId ?? '')?.course.name;
  const practicePlans = useDocuments(practicePlanType);
  const [isDeleting, setIsDeleting] = useState(false);

  function removeTournament(): void {
    setIsDeleting(false);
    navigateBack();
    for (const plan of practicePlans)
      if (plan.sourceId === id && plan.status === 'planned')
        enqueueMutation(deletePracticePlan, { id: plan.id });
    enqueueMutation(deleteTournament, { id });
  }

  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit tournament"
      onPress={() => router.push(`/tournaments/new?tournamentId=${id}`)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title="Tournament prep" subtitle={courseName} trailing={editButton} />}
      footer={footer}
    >
      {children}
      <Button
        variant="danger"
        size="small"
        label="Delete tournament"
        style={{ alignSelf: 'center', marginTop: 8 }}
        onPress={() => setIsDeleting(true)}
      />
      <ConfirmSheet
        isOpen={isDeleting}
        title="Delete this tournament?"
        message="Its schedule goes with it. Sessions you started or finished stay in your history."
        confirmLabel="Delete"
        onConfirm={removeTournament}
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
