import type { ChatAttachments, ChatMessage } from '@golf/domain/coach';

import type { GolferContext } from './golfer-context.ts';

export interface ChatRequest {
  text: string;
  /** The latest messages before `text`, oldest first. */
  conversation: ChatMessage[];
  golfer: GolferContext;
}

export interface ChatReply extends ChatAttachments {
  text: string;
}

/** Joins the `paragraphs` that are present into the text of a reply. */
export function joinParagraphs(...paragraphs: (string | false | null | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function formatList(heading: string, items: readonly string[]): string {
  return [`**${heading}**`, ...items.map((item) => `- ${item}`)].join('\n');
}
