import { describePlayerRange, findFormatProblem, FORMAT_DETAILS, GAME_FORMATS } from '@golf/domain/formats';
import type { GameFormat, Round } from '@golf/domain/rounds';
import { partition } from 'es-toolkit/array/partition';
import { without } from 'es-toolkit/array/without';
import type { ReactNode } from 'react';

import { PictureTile, Row } from '../../ui/index.ts';
import { FormatPicture } from '../games/format-picture.tsx';
import { FormatRow } from './format-row.tsx';

/** Every format, with those that `round` can play first. */
export function FormatPicker({
  round,
  onSelect,
}: {
  round: Round;
  onSelect(format: GameFormat): void;
}): ReactNode {
  const formats = partition(
    without(GAME_FORMATS, 'custom'),
    (format) => findFormatProblem(round, format) === null,
  ).flat();
  return (
    <>
      <Row canWrap align="stretch">
        {formats.map((format) => (
          <PictureTile
            key={format}
            role="button"
            title={FORMAT_DETAILS[format].name}
            description={`${FORMAT_DETAILS[format].summary}\n${describePlayerRange(format)}`}
            picture={<FormatPicture format={format} />}
            pictureHeight={76}
            onPress={() => onSelect(format)}
          />
        ))}
      </Row>
      <FormatRow
        format="custom"
        title={FORMAT_DETAILS.custom.name}
        detail={FORMAT_DETAILS.custom.summary}
        onPress={() => onSelect('custom')}
      />
    </>
  );
}
