import type { ChatFigure } from '@golf/domain/coach';
import { formatDistance, getItemAt, type DistanceUnit } from '@golf/domain/primitives';
import {
  classifyClubGap,
  CLUBS,
  estimateClub,
  getClubName,
  type Club,
  type ClubId,
} from '@golf/domain/strategy';

import { joinParagraphs, type ChatReply } from '../chat-request.ts';
import { findMentionedClubs, parseShotYards } from '../language/club-mentions.ts';
import type { Question } from '../language/question.ts';

const BAG_LINK = { label: 'Open your bag', path: '/bag' };
/** A club that is this much too short still counts as reaching the target. */
const TOLERANCE_YARDS = 2;
/** A club that is this much too long needs a shortened swing. */
const PARTIAL_SWING_YARDS = 12;

/** `clubs` are longest first, as in the functions below. */
function listClubFigures(clubs: Club[], unit: DistanceUnit): ChatFigure[] {
  return clubs.map(({ clubId, distanceYards }) => ({
    label: CLUBS[clubId].shortLabel ?? CLUBS[clubId].label,
    value: formatDistance(distanceYards, unit),
    bar: { fraction: distanceYards / getItemAt(clubs, 0).distanceYards },
  }));
}

function describeClubChoice(clubs: Club[], shotYards: number, unit: DistanceUnit): string {
  const target = formatDistance(shotYards, unit);
  const reachingClub = clubs.findLast((club) => club.distanceYards + TOLERANCE_YARDS >= shotYards);
  const { clubId, distanceYards } = reachingClub ?? getItemAt(clubs, 0);
  const clubText = `**${getClubName(clubId)}**, which goes ${formatDistance(distanceYards, unit)}`;
  if (!reachingClub) return `${target} is beyond your ${clubText}. Play to a safe spot short of it.`;
  return joinParagraphs(
    `From ${target}, take your ${clubText}.`,
    distanceYards - shotYards > PARTIAL_SWING_YARDS && 'Grip down and make a shorter swing.',
    'That’s for a level shot in still air, roll included. Take more club uphill, into the wind or to carry trouble.',
  );
}

function describeClubDistance(clubs: Club[], clubId: ClubId, unit: DistanceUnit): string {
  const savedClub = clubs.find((club) => club.clubId === clubId);
  const distance = formatDistance((savedClub ?? estimateClub(clubId, clubs)).distanceYards, unit);
  return savedClub
    ? `Your ${getClubName(clubId)} goes **${distance}**, roll included.`
    : `Your bag has no ${getClubName(clubId)}. From your other clubs, it would go about **${distance}**.`;
}

function describeGaps(clubs: Club[]): string {
  const sentences = clubs.slice(1).flatMap((shorterClub, index) => {
    const longerClub = getItemAt(clubs, index);
    const pair = `Your ${getClubName(longerClub.clubId)} and ${getClubName(shorterClub.clubId)}`;
    const sentencesByGap = {
      normal: [],
      overlap: [`${pair} go about the same distance.`],
      wide: [`${pair} leave a wide gap.`],
    };
    return sentencesByGap[classifyClubGap(longerClub, shorterClub)];
  });
  return sentences.join(' ') || 'Your bag has no wide gaps between clubs.';
}

/** Names the club for a distance, or the distance of a club, or else lists the bag. */
export function answerAboutBag({ words, golfer: { clubs, profile } }: Question): ChatReply {
  if (clubs.length === 0)
    return {
      text: 'I don’t have your club distances yet. Set up your bag and I can pick a club for any distance.',
      link: BAG_LINK,
      suggestions: ['How do I find my club distances?'],
    };
  const unit = profile.distanceUnit;
  const shotYards = parseShotYards(words, unit);
  if (shotYards !== null) return { text: describeClubChoice(clubs, shotYards, unit), link: BAG_LINK };
  const sentences = findMentionedClubs(words).map((clubId) => describeClubDistance(clubs, clubId, unit));
  if (sentences.length > 0) return { text: sentences.join(' '), link: BAG_LINK };
  return { text: describeGaps(clubs), figures: listClubFigures(clubs, unit), link: BAG_LINK };
}
