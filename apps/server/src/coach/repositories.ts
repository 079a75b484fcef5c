import { chatMessageType } from '@golf/domain/coach';

import { createTableRepository } from '../sync/repository.ts';
import { chatMessages } from './tables.ts';

export const chatMessageRepository = createTableRepository(
  chatMessageType,
  chatMessages,
  (message) => message.userId,
);
