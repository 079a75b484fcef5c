import type { TournamentEntry } from '@golf/domain/tournaments';
import type { Control } from 'react-hook-form';

export interface StepProps {
  control: Control<TournamentEntry>;
}
